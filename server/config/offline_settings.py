"""Settings for the commands that run the AI on local files. They need no database, Redis or secret key."""

INSTALLED_APPS = ["cli"]
