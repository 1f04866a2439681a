"""Background replacement and exposure adjustment."""
