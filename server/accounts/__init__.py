"""Users, their settings, and sign-in by e-mail link or with Apple."""
