import re

import pytest

from ai.replies.answers import TEMPLATE_KEYS
from ai.replies.language import load_reply_language
from ai.text import SUPPORTED_LANGUAGES
from ai.text.templates import list_placeholders


def get_placeholders_by_key(language):
    return {key: list_placeholders(template) for key, template in load_reply_language(language).templates.items()}


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_language_has_every_english_template_with_the_same_placeholders(language):
    assert get_placeholders_by_key(language) == get_placeholders_by_key("en")


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_no_template_states_a_number(language):
    assert [text for text in load_reply_language(language).templates.values() if re.search(r"\d", text)] == []


@pytest.mark.parametrize("intent", TEMPLATE_KEYS)
def test_intent_has_two_answers_that_need_no_fact(intent):
    placeholders_by_key = get_placeholders_by_key("en")

    assert sum(not placeholders_by_key[key] for key in TEMPLATE_KEYS[intent]) >= 2
