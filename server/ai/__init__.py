"""The photo pipeline, listing text, prices and reply suggestions. This package imports no Django."""
