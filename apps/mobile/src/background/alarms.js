// Registers the handler of notification actions, which runs with no screen.
