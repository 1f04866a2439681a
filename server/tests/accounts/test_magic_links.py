import re
import socket
from collections import Counter
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from django.core import mail

from accounts.models import MagicLink, SessionToken, User
from tests.support.clients import call_concurrently, create_client, get_error, get_json

pytestmark = pytest.mark.usefixtures("server")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_port(settings):
    """A free local port, to which Django's SMTP backend sends."""
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        settings.EMAIL_HOST, settings.EMAIL_PORT = probe.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_USE_TLS = False
    return settings.EMAIL_PORT


@pytest.fixture
def smtp_handler(smtp_port):
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=smtp_port, ready_timeout=30)
    controller.start()
    yield controller.handler
    controller.stop()


def request_link(email="new@example.com", **fields):
    return create_client().post("/auth/magic", {"email": email, **fields})


def extract_token(text):
    return re.search(r"#token=([\w-]+)", text)[1]


def request_token(email="new@example.com"):
    request_link(email)
    return extract_token(mail.outbox[-1].body)


def open_sent_link(client):
    return client.get(re.search(r"http\S+", mail.outbox[-1].body)[0])


def verify_token(token, **fields):
    return create_client().post("/auth/magic/verify", {"token": token, **fields})


def test_link_sent_over_smtp_signs_a_new_seller_in(smtp_handler):
    request_link()
    [message] = smtp_handler.messages

    session = get_json(verify_token(extract_token(message.get_body(["html"]).get_content())))

    assert session["isNewAccount"]
    assert get_json(create_client(session["token"]).get("/account"))["email"] == message["To"] == "new@example.com"


def test_refusal_by_the_mail_server_is_reported(smtp_handler):
    async def refuse_message(server, session, envelope):
        return "451 Try again later"

    smtp_handler.handle_DATA = refuse_message

    assert get_error(request_link()) == (503, "emailNotSent")


@pytest.mark.parametrize(
    "email",
    [
        "  Seller@EXAMPLE.com ",
        "seller@example.com\N{ZERO WIDTH SPACE}",
        "\N{RIGHT-TO-LEFT MARK}seller@example.com\N{RIGHT-TO-LEFT MARK}",
    ],
)
def test_address_matches_its_account_as_it_is_typed_or_pasted(user, email):
    session = get_json(verify_token(request_token(email)))

    assert (session["account"]["id"], session["isNewAccount"]) == (str(user.id), False)


def test_response_is_the_same_for_known_and_unknown_addresses(user):
    responses = [request_link(user.email), request_link("unknown@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize("email", ["", "seller", "a@example.com\nBcc: b@example.com", "a\x00@example.com"])
def test_invalid_address_is_refused(email):
    assert get_error(request_link(email)) == (400, "invalidRequest")


@pytest.mark.parametrize(
    "email",
    [
        "a@straße.example",
        "a@\N{FULLWIDTH LATIN SMALL LETTER E}xample.com",
        "=?utf-8?q?a?=@example.com",
        "a@xجx.example",
    ],
)
def test_address_that_cannot_be_sent_unchanged_is_refused(email):
    assert get_error(request_link(email)) == (400, "invalidRequest")


def test_link_reaches_an_international_domain(smtp_handler):
    request_link("a@müller.example")

    assert [message["To"] for message in smtp_handler.messages] == ["a@xn--mller-kva.example"]


def test_deactivated_account_cannot_sign_in(user):
    User.objects.update(is_active=False)

    assert get_error(verify_token(request_token(user.email))) == (401, "unauthenticated")


@pytest.mark.parametrize(("language", "expected_text"), [("en", "Sign in"), ("fr", "Se connecter"), ("de", "Anmelden")])
def test_email_is_in_the_requested_language(language, expected_text):
    request_link(language=language)

    assert f">{expected_text}</a>" in mail.outbox[0].alternatives[0].content


def test_link_opens_a_page_that_offers_the_app(client, settings):
    request_link()

    assert f'href="{settings.APP_SIGN_IN_URL}"' in open_sent_link(client).text


def test_opening_the_link_does_not_consume_it(client):
    token = request_token()

    open_sent_link(client)

    assert verify_token(token).status_code == 200


def test_used_link_is_refused():
    token = request_token()
    verify_token(token)

    assert get_error(verify_token(token)) == (400, "linkUsed")


@pytest.mark.django_db(transaction=True)
def test_link_signs_in_one_of_several_concurrent_requests():
    responses = call_concurrently(verify_token, [request_token()] * 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}


def test_link_expires_after_fifteen_minutes(time_machine):
    token = request_token()
    time_machine.move_to(timedelta(minutes=16))

    assert get_error(verify_token(token)) == (400, "linkExpired")


def test_unknown_token_is_refused():
    assert get_error(verify_token("unknown")) == (400, "linkInvalid")


def test_tokens_are_not_stored():
    link_token = request_token()
    session_token = get_json(verify_token(link_token))["token"]

    assert link_token not in str(MagicLink.objects.values().get())
    assert session_token not in str(SessionToken.objects.values().get())


@pytest.mark.parametrize(
    ("device_locale", "expected_settings"),
    [
        ({"language": "fr-BE", "currency": "gbp", "timeZone": "Europe/Brussels"}, "fr fr GBP Europe/Brussels"),
        ({"language": "pl", "currency": "PLN", "timeZone": None}, "pl en PLN UTC"),
        ({"language": "ja-JP", "currency": "", "timeZone": "GMT+09:00"}, "en en EUR UTC"),
    ],
)
def test_new_account_takes_the_supported_parts_of_the_device_locale(device_locale, expected_settings):
    account = get_json(verify_token(request_token(), deviceLocale=device_locale))["account"]

    assert "{listingLanguage} {interfaceLanguage} {currency} {timeZone}".format(**account) == expected_settings


def test_device_locale_does_not_change_an_existing_account(user):
    session = get_json(verify_token(request_token(user.email), deviceLocale={"language": "de"}))

    assert session["account"]["listingLanguage"] == "en"


def test_sixth_request_for_an_address_is_throttled():
    for _ in range(5):
        request_link("new@example.com")

    response = request_link("NEW@example.com")

    assert get_error(response) == (429, "throttled")
    assert 0 < int(response["Retry-After"]) <= 15 * 60


def test_requests_of_one_client_are_throttled_across_addresses(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "magic_link_by_client": "1/hour"}
    request_link("first@example.com")

    response = create_client().post("/auth/magic", {"email": "b@example.com"}, headers={"X-Forwarded-For": "192.0.2.1"})

    assert get_error(response) == (429, "throttled")
