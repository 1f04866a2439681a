import re
from dataclasses import replace

from hypothesis import given, settings
from hypothesis import strategies as st

from ai.results import ListingFacts
from ai.taxonomy import Category, Colour, Condition, Department, Pattern
from ai.text import SUPPORTED_LANGUAGES, write_text
from ai.text.language import load_language
from ai.text.templates import inflect_text


def build_facts(brands, sizes, materials, notes):
    return st.builds(
        ListingFacts,
        condition=st.sampled_from(Condition),
        department=st.none() | st.sampled_from(Department),
        category=st.none() | st.sampled_from(Category),
        colour=st.none() | st.sampled_from(Colour),
        pattern=st.none() | st.sampled_from(Pattern),
        brand=st.none() | brands,
        size=st.none() | sizes,
        material=st.none() | materials,
        seller_note=st.none() | notes,
    )


TYPED_TEXT = st.text(max_size=100) | st.text("AXÉß !&.-", max_size=30) | st.text("Wx ", min_size=80, max_size=100)
ARBITRARY_FACTS = build_facts(
    TYPED_TEXT, TYPED_TEXT, TYPED_TEXT | st.just("lã " * 66), st.text(max_size=500) | st.just("n" * 500)
)
REALISTIC_FACTS = build_facts(
    st.sampled_from(["Zara", "H&M", "Levi's", "TOMMY HILFIGER"]),
    st.sampled_from(["XXL", "EU 38", "W32 L34"]),
    st.sampled_from(["100% wool", "98% cotton, 2% elastane", "tweed"]),
    st.none(),
)


def for_all_listings(facts):
    arguments = given(facts=facts, language=st.sampled_from(SUPPORTED_LANGUAGES), variant=st.integers(0, 2**31))
    return lambda test: settings(derandomize=True, deadline=None, max_examples=200)(arguments(test))


def join_text(text):
    return f"{text.title}\n{text.description}"


def contains_phrase(text, phrase, language):
    forms = {inflect_text(phrase, index) for index in range(len(load_language(language).forms))}
    return any(re.search(rf"\b{re.escape(form.lower())}\b", text.lower()) for form in forms)


@for_all_listings(ARBITRARY_FACTS)
def test_the_title_has_5_to_100_characters(facts, language, variant):
    assert 5 <= len(write_text(facts, language, variant).title) <= 100


@for_all_listings(ARBITRARY_FACTS)
def test_the_title_has_no_run_of_seven_capitals_or_three_symbols(facts, language, variant):
    title = write_text(facts, language, variant).title.replace(" ", "")

    kinds = "".join("A" if character.isupper() else "a" if character.isalnum() else "!" for character in title)
    assert not re.search("A{7}|!{3}", kinds)


@for_all_listings(ARBITRARY_FACTS)
def test_the_description_and_hashtags_fit_in_2000_characters(facts, language, variant):
    text = write_text(facts, language, variant)

    assert len(text.description + "\n\n" + " ".join(f"#{hashtag}" for hashtag in text.hashtags)) <= 2000


@for_all_listings(ARBITRARY_FACTS)
def test_there_are_at_most_five_distinct_alphanumeric_hashtags(facts, language, variant):
    hashtags = write_text(facts, language, variant).hashtags

    assert len(hashtags) == len(set(filter(str.isalnum, hashtags))) <= 5


@for_all_listings(ARBITRARY_FACTS)
def test_equal_arguments_give_equal_text(facts, language, variant):
    assert write_text(facts, language, variant) == write_text(facts, language, variant)


@for_all_listings(ARBITRARY_FACTS)
def test_the_next_variant_has_another_description(facts, language, variant):
    assert write_text(facts, language, variant).description != write_text(facts, language, variant + 1).description


@for_all_listings(REALISTIC_FACTS)
def test_an_unknown_fact_leaves_no_placeholder_or_gap(facts, language, variant):
    text = join_text(write_text(facts, language, variant))

    assert not re.search(r"[{}<>\[\]|]|None|  |\(\)| [,.]|[,:-] ?[,.:]|^[ ,.-]|[ ,:-]$", text, re.MULTILINE)


@for_all_listings(REALISTIC_FACTS)
def test_the_description_states_every_known_fact(facts, language, variant):
    words = load_language(language)
    condition = words.conditions[facts.condition]
    alternatives_by_fact = [
        list(words.categories[facts.category or Category.OTHER].nouns),
        [condition.name, *condition.phrases],
        facts.brand and [facts.brand],
        facts.size and [facts.size],
        facts.colour and [words.colours[facts.colour]],
        facts.pattern in words.patterns and words.patterns[facts.pattern].phrases,
        facts.material and [facts.material.split("%")[0]],
    ]

    description = write_text(facts, language, variant).description

    for alternatives in filter(None, alternatives_by_fact):
        assert any(contains_phrase(description, phrase, language) for phrase in alternatives)


@for_all_listings(REALISTIC_FACTS)
def test_no_colour_pattern_fibre_size_or_department_is_invented(facts, language, variant):
    words = load_language(language)
    phrases = [
        words.size.label,
        *words.colours.values(),
        *words.fibre_phrases.values(),
        *(names[0] for names in words.fibres.values()),
        *(phrase for fact in (words.patterns | words.departments).values() for phrase in [fact.name, *fact.phrases]),
    ]
    facts = replace(facts, colour=None, pattern=None, material=None, size=None, department=None)

    text = write_text(facts, language, variant)

    all_text = " ".join([join_text(text), *text.hashtags])
    assert [phrase for phrase in phrases if contains_phrase(all_text, phrase, language)] == []
