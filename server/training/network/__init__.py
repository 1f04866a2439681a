"""Training and export of the garment network."""
