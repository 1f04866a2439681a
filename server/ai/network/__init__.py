"""Inference with the garment network."""
