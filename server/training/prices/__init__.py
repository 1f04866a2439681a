"""Fits the price model, and counts the search words, from a table of marketplace listings."""
