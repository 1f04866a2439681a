"""Groups the photos of a batch into garments, from their stored analyses. This package runs no image model."""
