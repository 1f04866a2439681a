"""Renders the sample photos. Lengths are in centimetres, with x to the right and y downwards."""
