import hashlib
import json
import time
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from tests.support.clients import create_client, get_error, get_json

NONCE = "random-nonce"
REFUSAL = (400, "appleTokenInvalid")


def generate_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture(scope="module")
def apple_key():
    return generate_key()


@pytest.fixture(scope="module")
def key_server_url(apple_key, tmp_path_factory):
    directory = tmp_path_factory.mktemp("apple")
    public_key = {**RSAAlgorithm.to_jwk(apple_key.public_key(), as_dict=True), "kid": "key-1", "use": "sig"}
    (directory / "keys").write_text(json.dumps({"keys": [public_key]}))
    (directory / "maintenance").write_text("<html>Back soon</html>")
    with HTTPServer(("127.0.0.1", 0), partial(SimpleHTTPRequestHandler, directory=directory)) as key_server:
        Thread(target=key_server.serve_forever, daemon=True).start()
        yield f"http://127.0.0.1:{key_server.server_port}"
        key_server.shutdown()


@pytest.fixture(autouse=True)
def use_key_server(server, settings, key_server_url):
    settings.APPLE_KEYS_URL = f"{key_server_url}/keys"
    settings.APPLE_BUNDLE_ID = "app.hemlist"


def sign_in(key, key_id="key-1", algorithm="RS256", **overrides):
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": "app.hemlist",
        "sub": "apple-user-1",
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        "email": "abc123@privaterelay.appleid.com",
        "email_verified": True,
        **overrides,
    }
    claims = {name: value for name, value in claims.items() if value is not None}
    identity_token = jwt.encode(claims, key and jwt.Key.load(key, algorithm), algorithm, headers={"kid": key_id})
    return create_client().post("/auth/apple", {"identityToken": identity_token, "nonce": NONCE})


def test_private_relay_address_creates_an_account(apple_key):
    session = get_json(sign_in(apple_key))

    assert (session["account"]["email"], session["isNewAccount"]) == ("abc123@privaterelay.appleid.com", True)


def test_later_sign_in_without_an_address_finds_the_account(apple_key):
    account = get_json(sign_in(apple_key))["account"]

    assert get_json(sign_in(apple_key, email=None, email_verified=None))["account"] == account


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_address_joins_its_account(apple_key, user, email_verified):
    session = get_json(sign_in(apple_key, email=user.email.upper(), email_verified=email_verified))

    assert session["account"]["id"] == str(user.id)


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_address_gets_a_separate_account_without_an_address(apple_key, user, email_verified):
    session = get_json(sign_in(apple_key, email=user.email, email_verified=email_verified))

    assert (session["isNewAccount"], session["account"]["email"]) == (True, None)


def test_small_clock_skew_is_tolerated(apple_key):
    assert sign_in(apple_key, iat=int(time.time()) + 10).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"iss": "https://example.com"},
        {"aud": "another.app"},
        {"exp": 1},
        {"exp": None},
        {"nonce": NONCE},
        {"nonce": None},
        {"sub": None},
        {"key_id": "unknown-key"},
    ],
    ids=str,
)
def test_wrong_or_missing_claim_is_refused(apple_key, overrides):
    assert get_error(sign_in(apple_key, **overrides)) == REFUSAL


def test_signature_by_another_key_is_refused():
    assert get_error(sign_in(generate_key())) == REFUSAL


def test_unsigned_token_is_refused():
    assert get_error(sign_in(None, algorithm="none")) == REFUSAL


@pytest.mark.parametrize("path", ["missing", "maintenance"])
def test_key_server_outage_is_reported(apple_key, settings, key_server_url, path):
    settings.APPLE_KEYS_URL = f"{key_server_url}/{path}"

    assert get_error(sign_in(apple_key)) == (503, "appleUnavailable")
