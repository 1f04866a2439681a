import re
from collections import Counter
from datetime import timedelta

import pytest

from pairing.models import ExtensionToken, PairingCode
from pairing.tasks import delete_expired_pairings
from tests.support.clients import call_concurrently, get_error, get_json
from tests.support.flows import (
    create_ready_items,
    list_ids,
    pair_extension,
    push_item,
    redeem_pairing_code,
    reload_item,
    reserve_push,
)

REFUSAL = (400, "pairingCodeInvalid")


@pytest.fixture
def pairing_code(api_client):
    return get_json(api_client.post("/pairing/code"))["code"]


def test_code_has_six_characters_without_look_alikes(pairing_code):
    assert re.fullmatch(r"[^0O1IL5S8B2Z]{6}", pairing_code)


def test_code_is_accepted_in_lower_case_and_with_spaces(pairing_code):
    assert redeem_pairing_code(f" {pairing_code[:3]} {pairing_code[3:]} ".lower()).status_code == 200


def test_wrong_code_is_refused(pairing_code):
    assert get_error(redeem_pairing_code("000000")) == REFUSAL


def test_code_is_refused_after_ten_minutes(pairing_code, time_machine):
    time_machine.move_to(timedelta(minutes=11))

    assert get_error(redeem_pairing_code(pairing_code)) == REFUSAL


def test_renewal_invalidates_the_previous_code(api_client, pairing_code):
    api_client.post("/pairing/code")

    assert get_error(redeem_pairing_code(pairing_code)) == REFUSAL


@pytest.mark.django_db(transaction=True)
def test_code_pairs_one_of_several_concurrent_extensions(pairing_code):
    responses = call_concurrently(redeem_pairing_code, [pairing_code] * 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}


def test_eleventh_attempt_is_throttled(pairing_code):
    for _ in range(10):
        redeem_pairing_code("000000")

    assert get_error(redeem_pairing_code(pairing_code)) == (429, "throttled")


def test_token_is_not_stored(pairing_code):
    token = get_json(redeem_pairing_code(pairing_code))["token"]

    assert token not in str(ExtensionToken.objects.values().get())


def test_app_can_revoke_an_extension(api_client, extension_client):
    [extension] = get_json(api_client.get("/pairing/extensions"))["results"]

    api_client.delete(f"/pairing/extensions/{extension['id']}")

    assert get_error(extension_client.get("/extension/items")) == (401, "unauthenticated")


def test_extension_reads_a_language_chosen_after_pairing(api_client, extension_client):
    api_client.patch("/account", {"interfaceLanguage": "fr"})

    assert get_json(extension_client.get("/extension/session")) == {"interfaceLanguage": "fr"}


def test_extension_can_unpair_itself(api_client, extension_client):
    extension_client.delete("/extension/session")

    assert get_json(api_client.get("/pairing/extensions"))["results"] == []


def test_pairing_beyond_the_limit_revokes_the_least_recently_used(api_client, extension_client, monkeypatch):
    monkeypatch.setattr("pairing.services.MAX_EXTENSIONS_PER_ACCOUNT", 1)

    clients = [extension_client, pair_extension(api_client)]

    assert [client.get("/extension/items").status_code for client in clients] == [401, 200]


def test_extension_lists_ready_items_and_its_own_pushes(api_client, extension_client):
    ready_item, own_item, app_item, pushed_item = create_ready_items(api_client, 4)
    reserve_push(extension_client, own_item, "/extension")
    reserve_push(api_client, app_item)
    push_item(api_client, pushed_item)

    items = get_json(extension_client.get("/extension/items"))["results"]

    assert list_ids(items) == [own_item["id"], ready_item["id"]]


def test_extension_reads_an_items_photos_only_until_it_is_pushed(api_client, extension_client, ready_item):
    path = f"/extension/photos/{ready_item['photos'][0]['id']}?variant=studio"
    status_before_push = extension_client.get(path).status_code

    push_item(api_client, ready_item)

    assert (status_before_push, extension_client.get(path).status_code) == (200, 404)


def test_extensions_push_shows_in_the_app(api_client, extension_client, ready_item):
    push_item(extension_client, ready_item, "/extension")

    assert reload_item(api_client, ready_item)["status"] == "pushed"


@pytest.mark.parametrize(("day_count", "expected_counts"), [(0, (1, 1)), (1, (0, 1)), (366, (0, 0))])
def test_expired_codes_and_idle_tokens_are_deleted(
    extension_client, pairing_code, time_machine, day_count, expected_counts
):
    time_machine.move_to(timedelta(days=day_count))

    delete_expired_pairings()

    assert (PairingCode.objects.count(), ExtensionToken.objects.count()) == expected_counts
