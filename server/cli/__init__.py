"""Management commands that run the AI on local files."""
