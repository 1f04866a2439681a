"""Replies to buyers: a classifier finds what was asked, and templates answer it from the listing's facts."""

from ai.replies.suggestion import suggest_replies

__all__ = ["suggest_replies"]
