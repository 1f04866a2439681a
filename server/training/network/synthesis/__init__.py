"""Random training photos: real garments in rendered scenes, their close-ups, and photos without a garment."""
