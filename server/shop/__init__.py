"""The shop tools' rules, history and daily limits. The device makes every marketplace call, with this app's permit."""
