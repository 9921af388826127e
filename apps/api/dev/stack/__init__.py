"""A private deployment on loopback, with production settings, for fault tests and benchmarks."""
