"""Batches, photos and items, from upload to the pushed draft."""
