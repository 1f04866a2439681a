from collections.abc import Callable, Sequence
from itertools import combinations
from typing import TypeVar

Item = TypeVar("Item")


def group_neighbours(items: Sequence[Item], are_neighbours: Callable[[Item, Item], bool]) -> list[list[Item]]:
    """Return the connected components of `items`, each in the order of `items`."""
    groups = [{index} for index in range(len(items))]
    for first, second in combinations(range(len(items)), 2):
        if second not in groups[first] and are_neighbours(items[first], items[second]):
            merged_group = groups[first] | groups[second]
            for index in merged_group:
                groups[index] = merged_group
    return [[items[member] for member in sorted(group)] for index, group in enumerate(groups) if index == min(group)]
