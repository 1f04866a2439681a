"""The template syntax of the language files.

- `{brand}` is a placeholder. An empty value leaves no gap.
- `< by {brand}>` is an optional segment, which is dropped when one of its placeholders is empty.
- `noir[|e|s|es]` is an inflection, with one alternative for each of the language's grammatical forms.
"""

import re
from collections.abc import Mapping

PLACEHOLDER = re.compile(r"\{(\w+)\}")
OPTIONAL_SEGMENT = re.compile(r"<([^<>]*)>")
INFLECTION = re.compile(r"\[([^\[\]]*)\]")
REDUNDANT_SPACE = re.compile(r" (?=[ ,.])")


def list_placeholders(template: str) -> list[str]:
    return PLACEHOLDER.findall(template)


def has_all_values(template: str, values: Mapping[str, str]) -> bool:
    return all(values[name] for name in list_placeholders(template))


def inflect_text(text: str, form_index: int) -> str:
    return INFLECTION.sub(lambda match: match[1].split("|")[form_index], text)


def render_template(template: str, values: Mapping[str, str], form_index: int) -> str:
    """Render `template` with a capital first letter. Values go in last, so that they are never parsed as syntax."""
    template = OPTIONAL_SEGMENT.sub(lambda match: match[1] if has_all_values(match[1], values) else "", template)
    text = REDUNDANT_SPACE.sub("", inflect_text(template, form_index).format_map(values)).strip()
    starts_with_brand = values["brand"] and text.startswith(f"{values['brand']} ")
    return text if starts_with_brand else text[:1].upper() + text[1:]
