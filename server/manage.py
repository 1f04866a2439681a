#!/usr/bin/env python
"""Django's command-line entry point."""

import os
import sys

from django.core.management import execute_from_command_line

OFFLINE_COMMANDS = {"generate_listings"}


def main() -> None:
    is_offline = not OFFLINE_COMMANDS.isdisjoint(sys.argv[1:2])
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.offline_settings" if is_offline else "config.settings")
    execute_from_command_line(sys.argv)


if __name__ == "__main__":
    main()
