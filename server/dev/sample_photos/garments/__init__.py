"""One module for each garment. The origin is the middle of its top edge."""
