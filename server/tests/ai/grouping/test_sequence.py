import numpy as np
import pytest

from ai.grouping.partitions import create_partition
from ai.grouping.search import score_partition
from ai.grouping.sequence import SequenceLikelihood


def score_shots(shots):
    """Score the partition in which "A" is a whole view of garment A, and "a" is its close-up."""
    letters = np.array(list(shots.replace(" ", "")))
    likelihood = SequenceLikelihood(whole_probabilities=np.strings.isupper(letters).astype(float))
    return score_partition([likelihood], create_partition(np.strings.lower(letters)))


@pytest.mark.parametrize(
    ("regular_shots", "irregular_shots"),
    [
        pytest.param("AAa BBb CCc DDd", "AAa BBc CCb DDd", id="garment by garment"),
        pytest.param("AA BB CC DD EE FF abcdef", "AA BB CC DD EE FF abdcef", id="second pass in the first order"),
        pytest.param("ABCDEF Aa Bb Cc Dd Ee Ff", "ABCCDEF Aa Bb c Dd Ee Ff", id="one front of each garment first"),
    ],
)
def test_one_exception_to_a_habit_makes_an_order_much_less_likely(regular_shots, irregular_shots):
    assert score_shots(regular_shots) - score_shots(irregular_shots) > np.log(20)


def test_order_of_a_shuffled_batch_is_no_evidence():
    assert score_shots("aBcDbAdCeFEf") == pytest.approx(score_shots("cBaDbAdCeFEf"), abs=0.01)
