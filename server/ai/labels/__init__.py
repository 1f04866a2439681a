"""Reads brand, size and fibres from stored text lines. This package runs no image model."""
