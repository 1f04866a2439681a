from collections import Counter
from datetime import timedelta

import pytest

from ai.taxonomy import View
from tests.support.clients import call_concurrently, create_session_client, get_error, get_json
from tests.support.flows import (
    create_grouped_batch,
    create_ready_items,
    get_quota,
    purchase_plan,
    push_item,
    report_push,
    request_generation,
    reserve_push,
)


@pytest.fixture
def four_items(api_client):
    """Three pushed items, which use up the free quota, and a ready one."""
    items = create_ready_items(api_client, 4, views=[View.WHOLE])
    for item in items[:3]:
        push_item(api_client, item)
    return items


def test_new_account_has_three_listings(api_client):
    expected = {"plan": "free", "limit": 3, "remaining": 3, "remainingGenerations": 20, "resetsAt": None}

    assert get_quota(api_client) == expected


def test_fourth_push_is_refused(api_client, four_items):
    assert get_error(reserve_push(api_client, four_items[3])) == (402, "quotaExceeded")


def test_extension_shares_the_quota(extension_client, four_items):
    assert get_error(reserve_push(extension_client, four_items[3], "/extension")) == (402, "quotaExceeded")


def test_generation_is_refused_without_a_listing_left(api_client, four_items):
    assert get_error(request_generation(api_client, create_grouped_batch(api_client))) == (402, "quotaExceeded")


def test_deleting_pushed_items_refunds_nothing(api_client, four_items):
    api_client.delete(f"/batches/{four_items[0]['batchId']}")

    assert get_quota(api_client)["remaining"] == 0


def test_reopened_item_is_pushed_again_at_no_cost(api_client, four_items):
    api_client.post(f"/items/{four_items[0]['id']}/reopen")

    assert push_item(api_client, four_items[0])["status"] == "pushed"


def test_failed_push_of_a_reopened_item_refunds_nothing(api_client, four_items):
    api_client.post(f"/items/{four_items[0]['id']}/reopen")

    report_push(api_client, get_json(reserve_push(api_client, four_items[0])), "failed")

    assert get_quota(api_client)["remaining"] == 0


def test_upgrade_makes_existing_items_pushable_at_no_cost(api_client, four_items):
    purchase_plan(api_client)

    push_item(api_client, four_items[3])

    assert get_quota(api_client)["remaining"] == 30


@pytest.mark.parametrize(("outcome", "expected_remaining"), [("pushed", 2), ("failed", 3), ("cancelled", 3)])
def test_only_a_saved_draft_consumes_a_listing(api_client, ready_item, outcome, expected_remaining):
    report_push(api_client, get_json(reserve_push(api_client, ready_item)), outcome)

    assert get_quota(api_client)["remaining"] == expected_remaining


def test_21st_generation_of_a_day_is_refused(api_client):
    request_generation(api_client, create_grouped_batch(api_client, 20, views=[View.WHOLE]))

    response = request_generation(api_client, create_grouped_batch(api_client))

    assert get_error(response) == (402, "freeGenerationLimitReached")


def test_generations_count_for_a_day(api_client, ready_item, time_machine):
    remaining_today = get_quota(api_client)["remainingGenerations"]
    time_machine.move_to(timedelta(hours=25))

    assert (remaining_today, get_quota(api_client)["remainingGenerations"]) == (19, 20)


@pytest.mark.django_db(transaction=True)
def test_last_listing_goes_to_one_of_twenty_concurrent_pushes(api_client, user, time_machine):
    for item in create_ready_items(api_client, 2):
        push_item(api_client, item)
    time_machine.move_to(timedelta(days=2))
    items = create_ready_items(api_client, 20, views=[View.WHOLE])

    responses = call_concurrently(lambda item: reserve_push(create_session_client(user), item), items)

    assert Counter(response.status_code for response in responses) == {200: 1, 402: 19}
