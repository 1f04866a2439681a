import hashlib
import secrets

from accounts.models import AccessToken

TOKEN_BYTE_COUNT = 32


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(access_token: AccessToken, max_count_per_account: int) -> str:
    """Save `access_token` with a new secret, which is returned. Beyond the limit, revoke the least recently used."""
    secret = generate_token()
    access_token.key = hash_token(secret)
    access_token.save()
    account_tokens = type(access_token)._default_manager.filter(user_id=access_token.user_id)
    account_tokens.filter(id__in=account_tokens.order_by("-last_used_at")[max_count_per_account:]).delete()
    return secret
