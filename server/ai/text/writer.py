from random import Random

from ai.results import ListingFacts, ListingText
from ai.taxonomy import Category
from ai.text.description import write_description
from ai.text.hashtags import write_hashtags
from ai.text.language import load_language, resolve_language
from ai.text.title import write_title
from ai.text.wording import choose_wording


def write_text(facts: ListingFacts, language: str, variant: int) -> ListingText:
    """Write listing text. Equal arguments give equal text, and `variant + 1` gives another wording."""
    language_data = load_language(resolve_language(language))
    templates = language_data.templates
    random = Random(variant)
    wording = choose_wording(facts, language_data, random)
    # The noun for an unknown category is "item", which is no search word.
    searchable = wording.omit_facts("noun") if facts.category in (None, Category.OTHER) else wording
    return ListingText(
        title=write_title(templates.titles[variant % len(templates.titles)], wording, facts.condition),
        description=write_description(templates, wording, facts.seller_note or "", variant, random),
        hashtags=write_hashtags(templates.hashtags, searchable),
    )
