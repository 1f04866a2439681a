"""Offline tools that produce the fitted parameters in `ai`. The running server does not import this package."""
