"""The garment network's second category branch, which is trained on its own."""
