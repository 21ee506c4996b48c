// Starts crash reporting before anything else runs.
