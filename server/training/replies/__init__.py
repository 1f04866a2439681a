"""Fits the intent and language classifiers on the model-labelled messages in `messages/`."""
