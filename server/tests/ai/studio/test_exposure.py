import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from ai.studio.exposure import MAX_GAIN_DELTA_E, apply_gain, choose_gain, measure_colour_difference

COLOURS = st.tuples(*[st.integers(0, 255)] * 3)


def create_samples(*colours):
    return np.array(colours * 10, np.uint8)


def test_gain_of_one_changes_no_level():
    levels = np.arange(256, dtype=np.uint8).reshape(16, 16)

    assert (apply_gain(levels, 1) == levels).all()


def test_gain_applies_in_linear_light():
    assert apply_gain(create_samples((100, 100, 100)), 2)[0].tolist() == [138, 138, 138]


def test_black_garment_on_a_bright_wall_is_not_brightened():
    black = (15, 15, 15)

    assert choose_gain(create_samples(black, (245, 245, 245)), create_samples(black)) == 1


def test_gain_does_not_clip_a_small_bright_print():
    garment_samples = create_samples(*[(30, 30, 30)] * 49, (250, 250, 250))

    assert choose_gain(garment_samples, garment_samples) < 1.05


@settings(max_examples=40, derandomize=True, deadline=None)
@given(garment_colour=COLOURS, background_colour=COLOURS)
def test_chosen_gain_keeps_the_colour_difference_within_its_limit(garment_colour, background_colour):
    samples = create_samples(garment_colour)

    gain = choose_gain(create_samples(garment_colour, background_colour), samples)

    assert measure_colour_difference(samples, apply_gain(samples, gain)) <= MAX_GAIN_DELTA_E
