from collections.abc import Sequence

from ai.analysis import PhotoAnalysis
from ai.labels.brands.selection import read_brand
from ai.labels.fibres import read_fibres
from ai.labels.hang_tags import has_hang_tag
from ai.labels.layout import find_blocks
from ai.labels.sizes.selection import read_size
from ai.results import LabelReadings


def read_labels(analyses: Sequence[PhotoAnalysis]) -> LabelReadings:
    """Read brand, size and fibres from the text lines of one item's photos."""
    blocks = find_blocks(analyses)
    brand = read_brand(blocks)
    size = read_size(blocks, brand_name=brand.value if brand and brand.is_certain else "")
    return LabelReadings(brand, size, read_fibres(blocks), has_hang_tag(blocks))
