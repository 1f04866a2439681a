"""Builds the brand lexicon and fits the weights that choose a brand."""
