"""Generates labels with known values, as text lines or as photos."""
