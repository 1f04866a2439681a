from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ai.taxonomy import View
from plans.quota import get_quota_month, reserve_generations
from tests.support.clients import call_concurrently, create_session_client, get_error
from tests.support.flows import (
    create_generating_item,
    create_grouped_batch,
    create_ready_items,
    get_quota,
    purchase_plan,
    push_item,
    request_generation,
)


def parse_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


@pytest.mark.parametrize(("plan", "expected_limit"), [("starter", 30), ("pro", 150), ("business", 600)])
def test_generation_uses_one_of_the_plans_monthly_generations(api_client, plan, expected_limit):
    purchase_plan(api_client, plan)

    create_ready_items(api_client)

    quota = get_quota(api_client)
    assert (quota["limit"], quota["remaining"]) == (expected_limit, expected_limit - 1)


@pytest.mark.parametrize("action", ["generate", "regenerate"])
def test_generating_an_item_again_costs_nothing(api_client, action):
    purchase_plan(api_client)
    [item] = create_ready_items(api_client)

    response = api_client.post(f"/items/{item['id']}/{action}")

    assert (response.status_code, get_quota(api_client)["remaining"]) == (200, 29)


def test_deleting_a_generated_item_refunds_nothing(api_client):
    purchase_plan(api_client)

    api_client.delete(f"/items/{create_ready_items(api_client)[0]['id']}")

    assert get_quota(api_client)["remaining"] == 29


def test_deleting_a_generating_item_releases_its_reservation(api_client):
    purchase_plan(api_client)

    api_client.delete(f"/items/{create_generating_item(api_client)['id']}")

    assert get_quota(api_client)["remaining"] == 30


def test_batch_beyond_the_quota_reserves_nothing(api_client, user):
    purchase_plan(api_client)
    reserve_generations(user, 29)

    response = request_generation(api_client, create_grouped_batch(api_client, 2))

    assert (get_error(response), get_quota(api_client)["remaining"]) == ((402, "quotaExceeded"), 1)


@pytest.mark.django_db(transaction=True)
def test_last_generation_goes_to_one_of_twenty_concurrent_requests(api_client, user):
    purchase_plan(api_client)
    reserve_generations(user, 29)
    items = create_grouped_batch(api_client, 20, views=[View.WHOLE])["items"]

    responses = call_concurrently(lambda item: create_session_client(user).post(f"/items/{item['id']}/generate"), items)

    assert Counter(response.status_code for response in responses) == {200: 1, 402: 19}


def test_yearly_plan_resets_every_month(api_client, time_machine):
    time_machine.move_to(parse_time("2027-01-31T12:00"), tick=False)
    purchase_plan(api_client, period="year")
    create_ready_items(api_client)

    time_machine.move_to(parse_time("2027-02-28T12:00"))

    quota = get_quota(api_client)
    assert (quota["remaining"], quota["resetsAt"]) == (30, "2027-03-31T12:00:00Z")


def test_item_generated_during_a_trial_is_pushed_at_no_cost_after_it(api_client, time_machine):
    api_client.post("/trial", {"plan": "pro", "period": "month"})
    [item] = create_ready_items(api_client)
    time_machine.move_to(timedelta(days=8))

    push_item(api_client, item)

    quota = get_quota(api_client)
    assert (quota["plan"], quota["remaining"]) == ("free", 3)


@pytest.mark.parametrize(
    ("now", "expected_start", "expected_end"),
    [
        ("2027-01-31T11:00", "2026-12-31T12:00", "2027-01-31T12:00"),
        ("2027-01-31T12:00", "2027-01-31T12:00", "2027-02-28T12:00"),
        ("2027-02-28T11:59", "2027-01-31T12:00", "2027-02-28T12:00"),
        ("2027-03-30T12:00", "2027-02-28T12:00", "2027-03-31T12:00"),
        ("2027-04-30T12:00", "2027-04-30T12:00", "2027-05-31T12:00"),
        ("2028-02-28T12:00", "2028-01-31T12:00", "2028-02-29T12:00"),
    ],
)
def test_months_from_31_january_end_on_the_last_day_of_short_months(now, expected_start, expected_end):
    month = get_quota_month(parse_time("2027-01-31T12:00"), parse_time(now))

    assert month == (parse_time(expected_start), parse_time(expected_end))


@settings(derandomize=True, deadline=None)
@given(start_hours=st.integers(0, 20_000), elapsed_hours=st.integers(-2_000, 40_000))
def test_quota_month_contains_the_current_time(start_hours, elapsed_hours):
    started_at = parse_time("2027-01-01T00:00") + timedelta(hours=start_hours)
    now = started_at + timedelta(hours=elapsed_hours)

    month_start, month_end = get_quota_month(started_at, now)

    assert month_start <= now < month_end
