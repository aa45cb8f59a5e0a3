"""Model factories that tests and benchmarks share."""
