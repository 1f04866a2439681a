from django.dispatch import Signal

currency_changed = Signal()
"""Sent with `user` inside the account's lock, after the new currency is saved."""
