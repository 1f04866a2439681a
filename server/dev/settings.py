"""Development settings. They need no environment variable, and respect every one that is set."""

import os

ENVIRONMENT_DEFAULTS = {
    "SECRET_KEY": "insecure-development-key",
    "PUBLIC_URL": "http://localhost:8000",
    # A phone reaches the API, and a browser the preview, by this machine's network address.
    "ALLOWED_HOSTS": "*",
    "CORS_ORIGINS": "*",
    "DATABASE_URL": "postgres://127.0.0.1:5432/hemlist",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "REDIS_KEY_PREFIX": "hemlist-dev",
    "EMAIL_HOST": "localhost",
    "EMAIL_FROM": "Hemlist <sign-in@hemlist.example>",
    "APPLE_BUNDLE_ID": "app.hemlist",
    "PURCHASE_VERIFIER": "dev.purchase_verifier.FakePurchaseVerifier",
}
os.environ.update(ENVIRONMENT_DEFAULTS | dict(os.environ))

from config.settings import *  # noqa: E402, F403
from config.settings import INSTALLED_APPS, RATE_LIMITS, env  # noqa: E402

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
ROOT_URLCONF = "dev.urls"
EMAIL_BACKEND = "dev.inbox.InboxBackend"
PREVIEW_URL = env.str("PREVIEW_URL", default="http://localhost:8081")

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

# Every end-to-end test signs in from the same client address.
RATE_LIMITS = RATE_LIMITS | dict.fromkeys(["magic_link_by_client", "pairing_attempt", "sign_in"], "600/minute")
