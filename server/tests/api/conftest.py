from datetime import timedelta
from unittest.mock import Mock

import jwt
import pytest
from django.utils import timezone

from accounts.models import MagicLink
from accounts.tokens import hash_token
from ai.local import LocalListingAI
from pairing.models import ExtensionToken, PairingCode
from shop.models import SavedSearch
from tests.support.clients import get_json
from tests.support.flows import group_batch, reserve_push, run_jobs, upload_photo
from tests.support.openapi import OBJECT_ID, VALID_STRINGS, is_extension_path
from tests.support.shop_flows import request_bulk_change, save_rule, save_search


@pytest.fixture
def real_text_models(fake_ai, monkeypatch):
    """The parts of the AI that receive the text of a request."""
    for name in ("write_text", "suggest_prices", "suggest_replies"):
        monkeypatch.setattr(fake_ai, name, getattr(LocalListingAI, name))


@pytest.fixture
def operation_client(path, user, api_client, extension_client, real_text_models, monkeypatch, settings):
    """A client for `path`, whose account is in a state that lets the operation's valid request succeed."""
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS, settings.RATE_LIMITS["default"])
    monkeypatch.setattr(jwt.PyJWKClient, "fetch_data", Mock(side_effect=jwt.PyJWKClientError))
    create_sign_in_secrets(user)
    if any(name in path for name in ("account", "batches", "items", "photos")):
        create_item(api_client, should_generate=not path.endswith(("/groups", "/generate")))
    if any(name in path for name in ("account", "price-changes", "saved-searches", "shops")):
        create_shop_records(api_client)
    client, prefix = (extension_client, "/extension") if is_extension_path(path) else (api_client, "")
    if path.endswith("/push/result"):
        get_json(reserve_push(client, {"id": OBJECT_ID}, prefix, pushId=OBJECT_ID))
    return client


def create_sign_in_secrets(user):
    expires_at = timezone.now() + timedelta(hours=1)
    MagicLink.objects.create(
        token_hash=hash_token(VALID_STRINGS["token"]), email="a@example.com", expires_at=expires_at
    )
    PairingCode.objects.create(user=user, code=VALID_STRINGS["code"], expires_at=expires_at)
    ExtensionToken.objects.update(id=OBJECT_ID)


def create_item(client, *, should_generate):
    get_json(client.post("/batches", {"id": OBJECT_ID}))
    photo_ids = [get_json(upload_photo(client, OBJECT_ID, photo_id=photo_id))["id"] for photo_id in (OBJECT_ID, None)]
    group_batch(client, OBJECT_ID)
    get_json(client.put(f"/batches/{OBJECT_ID}/groups", {"groups": [{"id": OBJECT_ID, "photoIds": photo_ids}]}))
    if should_generate:
        get_json(client.post(f"/items/{OBJECT_ID}/generate"))
        run_jobs()


def create_shop_records(client):
    get_json(request_bulk_change(client, id=OBJECT_ID, oldPrice="12.50", newPrice="12.50"))
    get_json(save_rule(client))
    get_json(save_search(client, OBJECT_ID))
    SavedSearch.objects.update(check_id=OBJECT_ID, claimed_at=timezone.now(), baseline_at="2025-01-01T00:00:00Z")
