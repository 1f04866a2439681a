import numpy as np

from ai.grouping.partitions import Edits, create_partition


def test_photo_joins_only_a_group_with_one_of_its_neighbours():
    is_neighbour = np.zeros((3, 3), dtype=bool)
    is_neighbour[0, 2] = True

    edits = Edits(create_partition(np.arange(3)), is_neighbour)

    assert (edits.source_indexes.tolist(), edits.target_indexes.tolist()) == ([0], [2])


def test_conflicting_edits_leave_each_photo_in_one_group():
    edits = Edits(create_partition(np.array([0, 0, 1, 1, 2, 3])))

    partition = edits.apply_edits(np.arange(len(edits.source_indexes)))

    assert partition.sum(axis=0).tolist() == [1] * 6
