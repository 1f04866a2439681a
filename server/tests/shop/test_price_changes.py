from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest

from shop.models import UsageCounter
from tests.support.clients import call_concurrently, create_session_client, get_error, get_json
from tests.support.shop_flows import SHOP_PATH, get_usage, list_changes, report_change, request_bulk_change


@pytest.fixture
def pending_change(api_client):
    return get_json(request_bulk_change(api_client))


def list_reduced_ids(client):
    return get_json(client.get(f"{SHOP_PATH}/recent-reductions"))["listingIds"]


@pytest.mark.parametrize(("is_applied", "expected"), [(True, ("ok", 1)), (False, ("failed", 0))])
def test_only_an_applied_change_counts(api_client, pending_change, is_applied, expected):
    result = get_json(report_change(api_client, pending_change, is_applied=is_applied))["result"]

    assert (result, get_usage(api_client, "bulkPrice")["count"]) == expected


def test_applied_change_is_not_permitted_again(api_client, pending_change):
    report_change(api_client, pending_change, is_applied=True)

    assert get_json(request_bulk_change(api_client, id=pending_change["id"]))["result"] == "ok"


def test_applied_change_cannot_be_reported_as_failed(api_client, pending_change):
    report_change(api_client, pending_change, is_applied=True)

    assert get_json(report_change(api_client, pending_change, is_applied=False))["result"] == "ok"


def test_retry_of_a_failed_change_reuses_its_record(api_client, pending_change):
    report_change(api_client, pending_change, is_applied=False)

    request_bulk_change(api_client, id=pending_change["id"])

    assert [record["result"] for record in list_changes(api_client)] == ["pending"]


def test_change_that_resumes_on_the_next_day_counts_on_that_day(api_client, pending_change, time_machine):
    time_machine.move_to(timedelta(days=1))

    request_bulk_change(api_client, id=pending_change["id"])

    assert get_usage(api_client, "bulkPrice")["count"] == 1


def test_change_beyond_the_limit_is_refused_and_not_recorded(api_client, pending_change):
    UsageCounter.objects.update(count=100)

    assert get_error(request_bulk_change(api_client)) == (409, "dailyLimitReached")
    assert list_changes(api_client) == [pending_change]


def test_id_cannot_be_reused_for_another_price(api_client, pending_change):
    assert get_error(request_bulk_change(api_client, id=pending_change["id"], newPrice="8.10")) == (
        400,
        "invalidRequest",
    )


@pytest.mark.parametrize("fields", [{"newPrice": "0.99"}, {"newPrice": "30000.01"}, {"listingId": "1\x00"}])
def test_invalid_change_is_refused(api_client, fields):
    assert get_error(request_bulk_change(api_client, **fields)) == (400, "invalidRequest")


def test_another_account_cannot_report_a_change(other_client, pending_change):
    assert get_error(report_change(other_client, pending_change, is_applied=True)) == (404, "notFound")


def test_history_omits_another_accounts_changes(other_client, pending_change):
    assert list_changes(other_client) == []


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [({"listingId": "1", "source": "bulk"}, 1), ({"listingId": "2"}, 0), ({"source": "like"}, 0)],
)
def test_history_is_filtered(api_client, pending_change, query, expected_count):
    assert len(list_changes(api_client, **query)) == expected_count


def test_recent_reductions_omit_failures_and_increases(api_client):
    for listing_id, new_price, is_applied in [("1", "9.00", True), ("2", "9.00", False), ("3", "12.00", True)]:
        change = get_json(request_bulk_change(api_client, listingId=listing_id, newPrice=new_price))
        report_change(api_client, change, is_applied=is_applied)

    assert list_reduced_ids(api_client) == ["1"]


@pytest.mark.parametrize(("age_days", "expected_ids"), [(6.9, ["1"]), (7.1, [])])
def test_reduction_is_recent_for_seven_days(api_client, pending_change, time_machine, age_days, expected_ids):
    time_machine.move_to(timedelta(days=age_days))

    assert list_reduced_ids(api_client) == expected_ids


@pytest.mark.django_db(transaction=True)
def test_concurrent_changes_stop_exactly_at_the_limit(user, pending_change):
    UsageCounter.objects.update(count=95)

    responses = call_concurrently(lambda _: request_bulk_change(create_session_client(user)), range(20))

    assert Counter(response.status_code for response in responses) == {200: 5, 409: 15}


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_of_a_change_count_once(api_client, user):
    call_concurrently(lambda change_id: request_bulk_change(create_session_client(user), id=change_id), [uuid4()] * 10)

    assert get_usage(api_client, "bulkPrice")["count"] == 1
