"""Writes a description: an opening sentence, the remaining facts, the seller's note and sometimes a closing."""

from random import Random

from ai.text.language import Templates
from ai.text.templates import list_placeholders
from ai.text.wording import Wording


def write_description(templates: Templates, wording: Wording, seller_note: str, variant: int, random: Random) -> str:
    """The opening, the layout and the presence of a closing rotate with `variant`, so that the next one differs."""
    opening_template = templates.openings[variant % len(templates.openings)]
    opening = wording.render_template(opening_template)
    remaining = wording.omit_facts(*{"size", "condition"}.intersection(list_placeholders(opening_template)))
    match variant % 3:
        case 0:
            paragraphs = [" ".join([opening, *write_sentences(templates, remaining, random)])]
        case 1:
            paragraphs = [opening, "\n".join(write_labelled_lines(templates, remaining))]
        case _:
            paragraphs = ["\n".join([opening, *write_sentences(templates, remaining, random)])]
    paragraphs.append(seller_note.strip())
    if variant % 2:
        paragraphs.append(random.choice(templates.closings))
    return "\n\n".join(filter(None, paragraphs))


def write_sentences(templates: Templates, wording: Wording, random: Random) -> list[str]:
    # The seller's own words for the material fit no sentence, so they follow a label.
    is_composition = bool(wording.values["material_composition"])
    material_sentences = templates.composition_sentences if is_composition else [f"{templates.material_line}."]
    return render_known_facts(
        wording,
        size=random.choice(templates.size_sentences),
        condition=random.choice(templates.condition_sentences),
        material=random.choice(material_sentences),
    )


def write_labelled_lines(templates: Templates, wording: Wording) -> list[str]:
    return render_known_facts(
        wording, size=templates.size_line, material=templates.material_line, condition=templates.condition_line
    )


def render_known_facts(wording: Wording, **fact_templates: str) -> list[str]:
    return [wording.render_template(template) for name, template in fact_templates.items() if wording.values[name]]
