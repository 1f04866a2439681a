from training.search_words import count_titles


def test_titles_are_counted_by_whole_word_ignoring_case_and_punctuation():
    titles = ["Nike T Shirt", "t-shirt, red", "Steel grey TEE"]

    assert count_titles(titles, ["T-shirt", "tee", "top"]) == {"T-shirt": 2, "tee": 1, "top": 0}
