"""Pairing of the browser extension, and the few routes that its token can use."""
