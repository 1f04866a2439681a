from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clients import get_error, get_json
from tests.support.flows import (
    create_generating_item,
    create_ready_items,
    edit_item,
    purchase_plan,
    push_item,
    reload_item,
    report_push,
    reserve_push,
    upload_photo,
)

PAST_THE_LEASE = timedelta(minutes=6)


@pytest.fixture
def reserved_item(api_client, ready_item):
    return get_json(reserve_push(api_client, ready_item))


@pytest.fixture
def extension_item(extension_client, ready_item):
    return get_json(reserve_push(extension_client, ready_item, "/extension"))


def test_reported_push_stores_the_draft_id(api_client, ready_item):
    item = push_item(api_client, ready_item)

    assert (item["status"], item["marketplaceDraftId"], item["push"]) == ("pushed", "draft-1", None)


def test_item_generated_on_a_paid_plan_is_prepaid(api_client):
    purchase_plan(api_client)

    assert create_ready_items(api_client)[0]["isPushPrepaid"]


def test_item_generated_on_the_free_plan_is_prepaid_once_it_was_pushed(api_client, ready_item):
    assert not ready_item["isPushPrepaid"]
    assert push_item(api_client, ready_item)["isPushPrepaid"]


def test_refused_push_keeps_the_marketplaces_message(api_client, reserved_item):
    item = get_json(report_push(api_client, reserved_item, "failed", errorMessage="Title has too many capitals"))

    assert (item["status"], item["errorMessage"]) == ("pushFailed", "Title has too many capitals")


def test_retry_of_a_refused_push_clears_the_message(api_client, reserved_item):
    report_push(api_client, reserved_item, "failed", errorMessage="Try later")

    assert push_item(api_client, reserved_item)["errorMessage"] is None


def test_repeated_reservation_renews_the_lease(api_client, reserved_item, time_machine):
    time_machine.move_to(PAST_THE_LEASE)
    expired_push = reload_item(api_client, reserved_item)["push"]

    renewed_push = get_json(reserve_push(api_client, reserved_item, pushId=expired_push["id"]))["push"]

    assert (expired_push["isLeaseExpired"], renewed_push["isLeaseExpired"]) == (True, False)


def test_unreported_push_blocks_another_even_after_its_lease(api_client, reserved_item, time_machine):
    time_machine.move_to(PAST_THE_LEASE)

    assert get_error(reserve_push(api_client, reserved_item)) == (409, "pushInProgress")


def test_repeated_report_changes_nothing(api_client, reserved_item):
    report_push(api_client, reserved_item, "pushed", marketplaceDraftId="draft-1")

    assert get_json(report_push(api_client, reserved_item, "pushed"))["marketplaceDraftId"] == "draft-1"


def test_pushed_item_cannot_be_reported_as_failed(api_client, reserved_item):
    report_push(api_client, reserved_item, "pushed")

    assert get_error(report_push(api_client, reserved_item, "failed")) == (409, "pushNotReserved")


def test_report_of_another_push_is_refused(api_client, reserved_item):
    assert get_error(report_push(api_client, reserved_item, "pushed", pushId=uuid4())) == (409, "pushNotReserved")


def test_pushed_item_cannot_be_reserved_again(api_client, ready_item):
    push_item(api_client, ready_item)

    assert get_error(reserve_push(api_client, ready_item)) == (409, "itemReadOnly")


def test_reopened_item_is_ready_and_has_no_draft(api_client, ready_item):
    push_item(api_client, ready_item)

    item = get_json(api_client.post(f"/items/{ready_item['id']}/reopen"))

    assert (item["status"], item["marketplaceDraftId"]) == ("ready", None)


def test_app_cannot_end_the_extensions_push_during_its_lease(api_client, extension_item):
    assert get_error(report_push(api_client, extension_item, "cancelled")) == (409, "pushInProgress")


def test_app_can_end_the_extensions_push_after_its_lease(api_client, extension_item, time_machine):
    time_machine.move_to(PAST_THE_LEASE)

    assert get_json(report_push(api_client, extension_item, "cancelled"))["status"] == "ready"


def test_extension_can_never_end_the_apps_push(extension_client, reserved_item, time_machine):
    time_machine.move_to(PAST_THE_LEASE)

    assert get_error(report_push(extension_client, reserved_item, "pushed", "/extension")) == (409, "pushInProgress")


def test_push_to_a_shop_with_another_currency_is_refused(api_client, ready_item):
    assert get_error(reserve_push(api_client, ready_item, currency="PLN")) == (409, "currencyMismatch")


@pytest.mark.parametrize("fields", [{"title": "Top"}, {"priceChosen": None}])
def test_incomplete_item_cannot_be_pushed(api_client, ready_item, fields):
    edit_item(api_client, ready_item, **fields)

    assert get_error(reserve_push(api_client, ready_item)) == (409, "itemIncomplete")


def test_item_cannot_be_pushed_while_a_photo_is_processed(api_client, ready_item):
    upload_photo(api_client, ready_item["batchId"], itemId=ready_item["id"])

    assert get_error(reserve_push(api_client, ready_item)) == (409, "itemBusy")


def test_item_cannot_be_pushed_before_its_generation_ends(api_client):
    assert get_error(reserve_push(api_client, create_generating_item(api_client))) == (409, "itemNotGenerated")
