"""Chooses the words for the facts of one listing, and makes them agree with the garment's noun."""

from dataclasses import dataclass, replace
from random import Random
from typing import Self

from ai.results import ListingFacts
from ai.taxonomy import Category, Department
from ai.text.fields import clean_field
from ai.text.language import FactWords, Language
from ai.text.materials import translate_material
from ai.text.search_words import get_search_word_weights
from ai.text.sizes import get_size_values
from ai.text.templates import inflect_text, render_template

# Sellers do not add "women's" to these.
WOMENS_CATEGORIES = {Category.DRESS, Category.SKIRT, Category.BLOUSE}
NO_WORDS = FactWords(name="", phrases=[""])


@dataclass(frozen=True)
class Wording:
    values: dict[str, str]
    """The text of each placeholder, empty for an unknown fact. A placeholder's name starts with that of its fact."""
    form_index: int

    def render_template(self, template: str) -> str:
        return render_template(template, self.values, self.form_index)

    def replace_values(self, **values: str) -> Self:
        return replace(self, values=self.values | values)

    def omit_facts(self, *fact_names: str) -> Self:
        return self.replace_values(**{name: "" for name in self.values if name.startswith(fact_names)})


def choose_wording(facts: ListingFacts, language: Language, random: Random) -> Wording:
    category = facts.category or Category.OTHER
    nouns = language.categories[category].nouns
    weights = get_search_word_weights(category, language)
    [noun] = random.choices(list(nouns), [weights[noun] for noun in nouns])
    form_index = language.forms.index(nouns[noun])

    colour = language.colours[facts.colour] if facts.colour else ""
    material = translate_material(clean_field(facts.material).rstrip("."), language)
    fibre = material.sole_fibre if material.sole_fibre in language.fibre_phrases else None
    values = {
        "noun": noun,
        "search_word": next((word for word in weights if word != noun), ""),
        "brand": clean_field(facts.brand),
        "colour": inflect_text(colour, form_index),
        "colour_name": inflect_text(colour, 0),
        "material": material.text,
        "material_composition": material.composition,
        "fibre": inflect_text(language.fibre_phrases[fibre], form_index) if fibre else "",
        "fibre_name": language.fibres[fibre][0] if fibre else "",
        **get_size_values(clean_field(facts.size), category, language),
    }

    is_department_implied = facts.department == Department.WOMEN and category in WOMENS_CATEGORIES
    department = None if is_department_implied else facts.department
    for name, words in {
        "pattern": language.patterns.get(facts.pattern, NO_WORDS) if facts.pattern else NO_WORDS,
        "department": language.departments[department] if department else NO_WORDS,
        "condition": language.conditions[facts.condition],
    }.items():
        values[name] = inflect_text(random.choice(words.phrases), form_index)
        values[f"{name}_name"] = inflect_text(words.name, form_index)
    return Wording(values, form_index)
