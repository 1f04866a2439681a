from ai.labels.brands.selection import load_weights
from training.label_reading.fit import create_simulated_samples, fit_weights
from training.label_reading.synthetic.examples import generate_examples
from training.label_reading.synthetic.simulated_ocr import simulate_lines


def test_fit_on_simulated_labels_favours_the_first_row():
    assert fit_weights(create_simulated_samples(garment_count=60))["is_first_row"] > 0


def test_equal_seeds_give_equal_examples():
    first, second = (generate_examples(5, seed=3, read_lines=simulate_lines) for _ in range(2))

    assert first == second


def test_unlisted_brand_has_no_lexicon_match():
    listed_names = [
        mention.name
        for example in generate_examples(20, seed=3, read_lines=simulate_lines)
        for mention, _ in example.find_brand_candidates(is_brand_listed=False)
        if mention.brand and example.expected.accepts_brand(mention.name)
    ]

    assert listed_names == []


def test_every_feature_has_a_fitted_weight():
    samples = create_simulated_samples(garment_count=30)

    assert {name for sample in samples for features in sample.features for name in features} <= set(load_weights())
