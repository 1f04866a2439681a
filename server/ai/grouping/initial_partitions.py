"""The search's starting points. Both prefer too many groups: a merge is one edit, and a split often is not."""

import numpy as np
from scipy.cluster.hierarchy import fcluster, linkage

from ai.grouping.evidence import Evidence
from ai.grouping.partitions import create_partition
from ai.network.arrays import Array

MIN_WHOLE_PROBABILITY = 0.5
# Two whole views with this log-likelihood ratio are nearly always the same garment.
MIN_CLUSTER_AFFINITY = 4.0


def split_into_runs(evidence: Evidence) -> Array:
    """Start a group at each photo that is unlike the previous one, and at each whole view after a close-up."""
    is_whole = evidence.whole_probabilities >= MIN_WHOLE_PROBABILITY
    is_start = (np.diag(evidence.affinities + evidence.pair_scores, 1) < 0) | (is_whole[1:] & ~is_whole[:-1])
    return create_partition(np.cumsum([True, *is_start]))


def cluster_around_whole_views(evidence: Evidence) -> Array:
    """Cluster the whole views, and add each close-up to the cluster that it resembles most. The order is ignored."""
    affinities = evidence.affinities
    whole_indexes = np.flatnonzero(evidence.whole_probabilities >= MIN_WHOLE_PROBABILITY)
    if len(whole_indexes) < 2:
        return create_partition(np.zeros(len(affinities)))
    distances = affinities.max() - affinities[np.ix_(whole_indexes, whole_indexes)]
    tree = linkage(distances[np.triu_indices_from(distances, 1)], "average")
    clusters = create_partition(fcluster(tree, affinities.max() - MIN_CLUSTER_AFFINITY, "distance"))
    group_ids = (affinities[:, whole_indexes] @ clusters.T / clusters.sum(axis=1)).argmax(axis=1)
    group_ids[whole_indexes] = clusters.argmax(axis=0)
    return create_partition(group_ids)
