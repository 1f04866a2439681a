import numpy as np

from ai.grouping.pair_features import compute_pair_features
from ai.grouping.parameters import load_parameters
from tests.support.analyses import create_analysis


def test_text_matches_despite_case_and_a_word_that_is_cut_off():
    analyses = [create_analysis(texts=texts) for texts in (["HARBOUR CLUB"], ["arbour Cl"], ["100% wool"], [])]

    features = compute_pair_features(analyses, np.ones(4), load_parameters().descriptor_means)

    assert (features["text"][0, 1:] > 0.5).tolist() == [True, False, False]
