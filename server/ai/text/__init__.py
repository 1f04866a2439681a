"""Listing text: a title, a description and hashtags that state only the given facts."""

from ai.text.language import SUPPORTED_LANGUAGES, UnsupportedLanguageError, resolve_language
from ai.text.materials import format_fibres
from ai.text.writer import write_text

__all__ = ["SUPPORTED_LANGUAGES", "UnsupportedLanguageError", "format_fibres", "resolve_language", "write_text"]
