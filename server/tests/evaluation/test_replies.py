import pytest

from ai.normalization import normalize_key
from evaluation.replies import MESSAGE_DIRECTORIES, read_messages, run_suggestion, score_outcomes
from training.replies.examples import read_examples, read_keyword_examples


@pytest.fixture(params=MESSAGE_DIRECTORIES, ids=lambda directory: directory.name)
def labelled_messages(request):
    return read_messages(request.param)


def test_no_evaluation_message_is_a_training_message(labelled_messages):
    training_keys = {normalize_key(example.text) for example in [*read_examples(), *read_keyword_examples()]}

    assert [message.text for message in labelled_messages if normalize_key(message.text) in training_keys] == []


def test_committed_parameters_reach_90_percent(labelled_messages):
    scores = score_outcomes([run_suggestion(message) for message in labelled_messages])

    assert min(scores["intent_accuracy"], scores["language_accuracy"]) >= 0.9
