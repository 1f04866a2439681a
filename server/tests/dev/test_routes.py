import pytest

from tests.support.clients import create_client, get_error, get_json
from tests.support.flows import get_quota, redeem_pairing_code

pytestmark = pytest.mark.urls("dev.urls")


@pytest.fixture
def sent_emails(anonymous_client, settings):
    settings.EMAIL_BACKEND = "dev.inbox.InboxBackend"
    for email in ("first@example.com", "second@example.com"):
        anonymous_client.post("/auth/magic", {"email": email})


def test_inbox_gives_the_recipients_working_link(anonymous_client, sent_emails):
    [message] = get_json(anonymous_client.get("/dev/inbox.json", {"to": "First@example.com"}))

    response = anonymous_client.post("/auth/magic/verify", {"token": message["token"]})

    assert get_json(response)["account"]["email"] == "first@example.com"


def test_inbox_page_shows_the_newest_message_first(anonymous_client, sent_emails):
    page = anonymous_client.get("/dev/inbox").text

    assert page.index("second@example.com") < page.index("first@example.com")


def test_session_shortcut_signs_in(anonymous_client):
    token = get_json(anonymous_client.post("/dev/session", {"email": "new@example.com"}))["token"]

    assert get_json(create_client(token).get("/account"))["email"] == "new@example.com"


@pytest.mark.parametrize("plan", ["business", "free"])
def test_plan_shortcut_replaces_the_plan(api_client, plan):
    api_client.post("/dev/plan", {"plan": "pro"})

    api_client.post("/dev/plan", {"plan": plan})

    assert get_quota(api_client)["plan"] == plan


def test_aged_pairing_code_is_refused(api_client):
    code = get_json(api_client.post("/pairing/code"))["code"]

    api_client.post("/dev/pairing-code/age", {"minutes": 11})

    assert get_error(redeem_pairing_code(code)) == (400, "pairingCodeInvalid")
