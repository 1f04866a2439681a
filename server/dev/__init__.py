"""Development settings and stand-ins. Production code imports nothing from this package."""
