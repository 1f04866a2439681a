"""Writes a title that the marketplace accepts."""

import re
from collections.abc import Callable, Iterator
from itertools import groupby

from ai.taxonomy import Condition
from ai.text.wording import Wording

MAX_TITLE_LENGTH = 100
# The marketplace refuses longer runs. Spaces do not end a run.
MAX_CAPITAL_RUN = 6
MAX_SYMBOL_RUN = 2
# A shorter title looks unfinished, so it gains the condition. That also meets the marketplace's minimum of 5.
SHORT_TITLE_LENGTH = 16
OMISSION_ORDER = ["condition", "department", "fibre", "pattern", "colour", "size", "brand"]
WORD = re.compile(r"[\w'’]+")


def write_title(template: str, wording: Wording, condition: Condition) -> str:
    wording = wording.replace_values(brand=reduce_capitals(wording.values["brand"]))
    # Of the conditions, only "new with tags" earns its length in a title.
    shortened = wording if condition == Condition.NEW_TAGS else wording.omit_facts("condition")
    for fact_name in OMISSION_ORDER:
        if len(render_title(template, shortened)) <= MAX_TITLE_LENGTH:
            break
        shortened = shortened.omit_facts(fact_name)
    title = render_title(template, shortened)
    if len(title) < SHORT_TITLE_LENGTH:
        return render_title(template, shortened.replace_values(condition=wording.values["condition"]))
    return title


def reduce_capitals(brand: str) -> str:
    """Turn "TOMMY HILFIGER" into "Tommy Hilfiger", and keep an abbreviation such as "DKNY"."""
    if sum(map(str.isupper, brand)) < MAX_CAPITAL_RUN:
        return brand
    return WORD.sub(lambda match: match[0].capitalize() if match[0].isupper() else match[0], brand)


def render_title(template: str, wording: Wording) -> str:
    characters = list(wording.render_template(template))
    for run in find_long_runs(characters, str.isupper, MAX_CAPITAL_RUN):
        for index in run[1:]:
            characters[index] = characters[index].lower()
    for run in find_long_runs(characters, lambda character: not character.isalnum(), MAX_SYMBOL_RUN):
        for index in run[1:-1]:
            characters[index] = ""
    return " ".join("".join(characters).split())


def find_long_runs(characters: list[str], predicate: Callable[[str], bool], max_length: int) -> Iterator[list[int]]:
    """Yield the indexes of each run of more than `max_length` matching characters, ignoring spaces."""
    matches = {index: predicate(character) for index, character in enumerate(characters) if not character.isspace()}
    for is_match, indexes in groupby(matches, key=matches.get):
        if is_match and len(run := list(indexes)) > max_length:
            yield run
