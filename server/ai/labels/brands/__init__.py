"""Reads the brand: mentions of names, the evidence for each, and a fitted score."""
