"""Trains the matting network, which moves a garment mask's outline to the photo's own edges."""
