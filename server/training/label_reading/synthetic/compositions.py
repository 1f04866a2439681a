"""Composition labels in one or several languages."""

import textwrap
from random import Random

from ai.results import Fibres
from training.label_reading.synthetic.printing import PHRASES, Row

FIBRES = ("cotton", "polyester", "elastane", "viscose", "polyamide", "acrylic", "wool", "linen")
LANGUAGES = [
    dict(zip((*FIBRES, "shell", "lining"), words.split(", "), strict=True))
    for words in PHRASES["composition_words"].values()
]
SHARE_FORMATS = (
    "{percent}% {name}",
    "{percent}% {name}",
    "{percent}%{name}",
    "{percent} % {name}",
    "{name} {percent}%",
)


def generate_composition(random: Random) -> tuple[list[Row], Fibres]:
    """Return the rows of a composition label and the fibres of its main fabric."""
    fabrics = {"shell": _generate_fibres(random)}
    if random.random() < 0.3:
        fabrics["lining"] = _generate_fibres(random)
    languages = random.sample(LANGUAGES, random.choice((1, 1, 2, 3, 5)))
    share_format = random.choice(SHARE_FORMATS)
    has_shell_heading = random.random() < 0.4 * len(fabrics)
    # Either each language has its own paragraph, or each fibre is followed by its translations.
    paragraphs = [[language] for language in languages] if random.random() < 0.5 else [languages]
    separator = random.choice(("\n", " ", ", "))
    texts = []
    for paragraph in paragraphs:
        for part, fibres in fabrics.items():
            if part == "lining" or has_shell_heading:
                texts.append(_translate_word(part, paragraph) + ":")
            shares = [
                share_format.format(percent=percent, name=_translate_word(fibre, paragraph))
                for fibre, percent in fibres.items()
            ]
            texts += separator.join(shares).splitlines()
    width, change_case = random.randint(22, 40), random.choice((str.upper, str.upper, str.title, str))
    return [Row([change_case(line)]) for text in texts for line in textwrap.wrap(text, width)], fabrics["shell"]


def _generate_fibres(random: Random) -> Fibres:
    main_fibre, second_fibre = random.sample([fibre for fibre in FIBRES if fibre != "elastane"], 2)
    minor_fibres = {}
    if random.random() < 0.45:
        minor_fibres[second_fibre] = random.randint(5, 45)
    if random.random() < 0.4:
        minor_fibres["elastane"] = random.randint(1, 8)
    return {main_fibre: 100 - sum(minor_fibres.values())} | minor_fibres


def _translate_word(word: str, languages: list[dict[str, str]]) -> str:
    return "/ ".join(language[word] for language in languages)
