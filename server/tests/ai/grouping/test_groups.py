from dataclasses import replace
from statistics import median
from string import ascii_uppercase

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ai.grouping.groups import group_photos
from ai.grouping.model import find_groups
from ai.grouping.parameters import load_parameters
from ai.results import AnalysedPhoto, PhotoGroup
from ai.taxonomy import View
from tests.support.analyses import create_analysis, create_batch


def group_shots(shots, seconds=None):
    letters = shots.replace(" ", "")
    groups = group_photos(create_batch(shots, seconds))
    return " ".join("".join(letters[index] for index in group.photo_indexes) for group in groups)


@pytest.mark.parametrize(
    "shots",
    [
        pytest.param("AAa BBb CCc DDd", id="camera roll"),
        pytest.param("aAA bBB cCC dDD", id="labels first"),
        pytest.param("ABCD Aa Bb Cc Dd", id="fronts first"),
        pytest.param("AA BB CC DD abcd", id="labels last"),
        pytest.param("aBcDbAdCABDC", id="shuffled"),
    ],
)
def test_garments_are_found_in_any_order(shots):
    assert group_shots(shots) == "AAa BBb CCc DDd"


@pytest.mark.parametrize("shots", ["", "A", "a", "AAaa", "A B C D E", "AAAaaa Bb CCcc"])
def test_group_sizes_follow_the_photos(shots):
    assert group_shots(shots) == shots


def test_label_that_shows_no_fabric_joins_the_garment_before_it():
    assert group_shots("AAa BBx CCc") == "AAa BBx CCc"


def test_label_that_shows_no_fabric_joins_the_next_garment_when_labels_come_first():
    assert group_shots("aAA xBB cCC") == "AAa BBx CCc"


def test_capture_times_assign_labels_in_a_shuffled_batch():
    assert group_shots("AyBzxC", seconds=[0, 105, 100, 205, 5, 200]) == "Ax By Cz"


@pytest.mark.parametrize(
    ("sizes", "expected_count"),
    [(["SIZE M", "SIZE L"], 2), (["W30 L32", "W32 L32"], 2), (["SIZE M", "SIZE M"], 1), (["SIZE M", "EUR 38"], 1)],
)
def test_two_sizes_of_one_system_separate_garments_that_look_alike(sizes, expected_count):
    photos = create_batch("AAa AAa")
    for index, size in zip((2, 5), sizes, strict=True):
        label = create_analysis(View.LABEL, fabric_id=ord("a"), noise_seed=index, texts=[size])
        photos[index] = AnalysedPhoto(label, None)

    assert len(group_photos(photos)) == expected_count


def test_garments_beyond_the_item_limit_are_kept_apart():
    shots = " ".join(letter * 2 for letter in ascii_uppercase)

    assert group_shots(shots) == shots


def test_picture_without_a_garment_gets_its_own_uncertain_group():
    photos = create_batch("AAa")
    photos.insert(1, AnalysedPhoto(create_analysis(has_garment=False), None))

    assert group_photos(photos) == [PhotoGroup([0, 2, 3], is_uncertain=False), PhotoGroup([1], is_uncertain=True)]


def test_rejected_close_up_joins_the_garment_that_it_matches():
    close_up = create_analysis(View.DETAIL, fabric_id=ord("a"), noise_seed=9, has_garment=False)
    photos = create_batch("AAa BBb")
    photos.insert(2, AnalysedPhoto(close_up, None))

    assert [sorted(group.photo_indexes) for group in group_photos(photos)] == [[0, 1, 2, 3], [4, 5, 6]]


def test_groups_beside_an_ambiguous_label_are_the_first_to_be_marked():
    photos = create_batch("AAa bBB CCc x DDd eEE")
    median_certainty = median(group.certainty for group in find_groups(photos, load_parameters()))

    groups = group_photos(photos, load_parameters().model_copy(update={"min_certainty": median_certainty}))

    assert [group.is_uncertain for group in groups] == [False, False, True, True, False]


@settings(max_examples=25, deadline=None, derandomize=True)
@given(st.lists(st.tuples(st.sampled_from("ABCabc"), st.integers(0, 300), st.booleans()), min_size=1, max_size=12))
def test_every_photo_is_in_exactly_one_group(shots):
    letters, seconds, has_times = zip(*shots, strict=True)
    photos = [
        photo if has_time else replace(photo, captured_at=None)
        for photo, has_time in zip(create_batch("".join(letters), seconds), has_times, strict=True)
    ]

    assert sorted(index for group in group_photos(photos) for index in group.photo_indexes) == list(range(len(photos)))
