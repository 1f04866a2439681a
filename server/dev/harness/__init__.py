"""Real server processes and an HTTP client for them, shared by the benchmarks and the fault tests."""
