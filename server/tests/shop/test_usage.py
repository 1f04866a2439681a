from collections import Counter
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from shop.models import PriceChange, UsageCounter
from shop.tasks import delete_old_shop_records
from tests.support.clients import call_concurrently, create_session_client, get_error, get_json
from tests.support.shop_flows import get_usage, request_bulk_change, request_reply_permit


def set_time_zone(client, time_zone):
    get_json(client.patch("/account", {"timeZone": time_zone}))


def test_new_account_has_the_full_limits(api_client):
    usage = get_json(api_client.get("/usage"))

    assert {tool: (counter["count"], counter["limit"]) for tool, counter in usage.items()} == {
        "bulkPrice": (0, 100),
        "likeDrop": (0, 30),
        "replySend": (0, 50),
        "alertCheck": (0, 600),
        "savedSearches": (0, 10),
    }


def test_51st_reply_of_a_day_is_refused(api_client):
    for _ in range(50):
        request_reply_permit(api_client)

    assert get_error(request_reply_permit(api_client)) == (409, "dailyLimitReached")


def test_repeated_permit_is_granted_at_the_limit(api_client):
    permit_id = uuid4()
    request_reply_permit(api_client, permit_id)
    UsageCounter.objects.update(count=50)

    assert request_reply_permit(api_client, permit_id).status_code == 204


def test_permit_is_released_once(api_client):
    permit_id = uuid4()
    request_reply_permit(api_client)
    request_reply_permit(api_client, permit_id)

    api_client.delete(f"/reply-permits/{permit_id}")
    api_client.delete(f"/reply-permits/{permit_id}")

    assert get_usage(api_client, "replySend")["count"] == 1


def test_another_account_cannot_release_a_permit(api_client, other_client):
    permit_id = uuid4()
    request_reply_permit(api_client, permit_id)

    other_client.delete(f"/reply-permits/{permit_id}")

    assert get_usage(api_client, "replySend")["count"] == 1


@pytest.mark.parametrize(
    ("time_zone", "first_use", "midnight"),
    [
        pytest.param("Asia/Kolkata", "2027-01-10T00:10+05:30", "2027-01-11T00:00+05:30", id="24-hour day"),
        pytest.param("Europe/Paris", "2027-03-28T00:10+01:00", "2027-03-29T00:00+02:00", id="23-hour day"),
        pytest.param("Europe/Paris", "2027-10-31T00:10+02:00", "2027-11-01T00:00+01:00", id="25-hour day"),
        pytest.param("America/Santiago", "2025-09-06T12:00-04:00", "2025-09-07T01:00-03:00", id="skipped midnight"),
    ],
)
def test_counter_resets_at_local_midnight(api_client, time_machine, time_zone, first_use, midnight):
    set_time_zone(api_client, time_zone)
    time_machine.move_to(datetime.fromisoformat(first_use), tick=False)
    request_reply_permit(api_client)

    time_machine.move_to(datetime.fromisoformat(midnight) - timedelta(seconds=1), tick=False)
    count_before_midnight = get_usage(api_client, "replySend")["count"]
    time_machine.shift(timedelta(seconds=1))

    assert (count_before_midnight, get_usage(api_client, "replySend")["count"]) == (1, 0)


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_time_zone_with_another_date_resets_nothing(api_client, time_machine, time_zone):
    time_machine.move_to(datetime.fromisoformat("2027-01-10T10:30Z"))
    request_reply_permit(api_client)

    set_time_zone(api_client, time_zone)

    assert get_usage(api_client, "replySend") == {"count": 1, "limit": 50, "resetsAt": "2027-01-11T00:00:00Z"}


def test_move_to_the_west_does_not_repeat_a_midnight(api_client, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-10T23:00Z"))
    request_reply_permit(api_client)
    time_machine.move_to(datetime.fromisoformat("2027-01-11T00:30Z"))

    set_time_zone(api_client, "Atlantic/Azores")

    assert get_usage(api_client, "replySend")["resetsAt"] == "2027-01-12T01:00:00Z"


@pytest.mark.django_db(transaction=True)
def test_last_reply_goes_to_one_of_twenty_concurrent_requests(api_client, user):
    request_reply_permit(api_client)
    UsageCounter.objects.update(count=49)

    responses = call_concurrently(lambda _: request_reply_permit(create_session_client(user)), range(20))

    assert Counter(response.status_code for response in responses) == {204: 1, 409: 19}


@pytest.mark.parametrize(("age_days", "expected_counts"), [(2, (1, 1)), (30, (0, 1)), (400, (0, 0))])
def test_old_counters_and_changes_are_deleted(api_client, time_machine, age_days, expected_counts):
    request_bulk_change(api_client)
    time_machine.move_to(timedelta(days=age_days))

    delete_old_shop_records()

    assert (UsageCounter.objects.count(), PriceChange.objects.count()) == expected_counts
