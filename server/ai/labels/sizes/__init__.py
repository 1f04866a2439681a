"""Reads the size: tokens, then candidates with their system, then one choice."""
