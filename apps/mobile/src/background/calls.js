// Registers what a call needs while the app is in the background.
