"""Offline accuracy and speed measurements. The running server does not import this package."""
