"""Reads the main fabric's composition."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby

from ai.labels.fibre_shares import Part, Share, find_shares
from ai.labels.layout import Block
from ai.results import Fibres, Reading

# A label that a fold cuts off is still offered as a suggestion when this much of it is legible.
MIN_PARTIAL_PERCENT = 50


@dataclass(frozen=True)
class Composition:
    block: Block
    shares: list[Share]

    @property
    def fibres(self) -> Fibres:
        """Percent by fibre, largest first. A fibre that is listed twice, new and recycled, is added up."""
        totals = Counter[str]()
        for share in self.shares:
            totals[share.fibre] += share.percent
        return {fibre: percent for fibre, percent in totals.most_common() if percent}

    @property
    def total_percent(self) -> int:
        return sum(share.percent for share in self.shares)

    @property
    def is_named_main(self) -> bool:
        return self.shares[0].part is Part.MAIN

    def create_reading(self, is_certain: bool) -> Reading[Fibres]:
        return self.block.create_reading(self.fibres, is_certain, [line for share in self.shares for line in share.row])


def read_fibres(blocks: list[Block]) -> Reading[Fibres] | None:
    compositions = [composition for block in blocks for composition in _find_compositions(block)]
    complete = [composition for composition in compositions if composition.total_percent == 100]
    if not complete:
        partial = max(compositions, key=lambda composition: composition.total_percent, default=None)
        return partial.create_reading(False) if partial and partial.total_percent >= MIN_PARTIAL_PERCENT else None
    # A label lists the main fabric first, so each block has one vote.
    candidates = [composition for composition in complete if composition.is_named_main] or complete
    votes = [next(group) for _, group in groupby(candidates, key=lambda composition: composition.block)]
    voted_fibres = [vote.fibres for vote in votes]
    best = max(votes, key=lambda vote: voted_fibres.count(vote.fibres))
    has_majority = voted_fibres.count(best.fibres) > len(votes) / 2
    return best.create_reading(has_majority and not _follows_other_fabric(best, compositions))


def _find_compositions(block: Block) -> Iterator[Composition]:
    """Yield the longest composition that starts at each share, unless it describes a lining or a trim."""
    for (part, _), group in groupby(find_shares(block), key=lambda share: (share.part, share.section_index)):
        shares = list(group)
        if part is not Part.SECONDARY:
            yield from (Composition(block, _take_one_fabric(shares[start:])) for start in range(len(shares)))


def _take_one_fabric(shares: list[Share]) -> list[Share]:
    """Return the leading shares that fit into 100 %, without their repetitions in other languages."""
    unique_shares: list[Share] = []
    for share in shares:
        if any((share.fibre, share.percent) == (other.fibre, other.percent) for other in unique_shares):
            continue
        if share.percent + sum(other.percent for other in unique_shares) > 100:
            break
        unique_shares.append(share)
    return unique_shares


def _follows_other_fabric(composition: Composition, compositions: list[Composition]) -> bool:
    """Tell whether the label starts with a share of a fabric that was only partly legible."""
    first_share = next(other.shares[0] for other in compositions if other.block is composition.block)
    is_outranked = first_share.part is not Part.MAIN and composition.is_named_main
    return not is_outranked and first_share.fibre not in composition.fibres
