from enum import StrEnum


def list_choices(enum_class: type[StrEnum]) -> list[tuple[str, str]]:
    """Return field choices for a plain enum, in the form that ENUM_NAME_OVERRIDES matches to its name."""
    return [(member.value, member.name) for member in enum_class]
