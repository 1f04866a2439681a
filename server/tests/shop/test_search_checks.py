from datetime import timedelta

import pytest
from django.utils import timezone

from shop.models import SavedSearch, UsageCounter
from tests.support.clients import call_concurrently, create_session_client, get_error, get_json
from tests.support.shop_flows import list_searches, save_search


@pytest.fixture(autouse=True)
def saved_search(api_client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    return get_json(save_search(api_client))


def create_listing(listing_id, age=timedelta(0)):
    listed_at = timezone.now() - age
    return {"listingId": listing_id, "title": "Wool coat", "price": "40.00", "currency": "EUR", "listedAt": listed_at}


def claim_searches(client):
    return get_json(client.post("/saved-searches/claim"))["searches"]


def report_results(client, claim, listings):
    return client.post(f"/saved-searches/{claim['id']}/results", {"checkId": claim["checkId"], "listings": listings})


def run_check(client, listings):
    """Return the ids of the listings to notify."""
    [claim] = claim_searches(client)
    return [match["listingId"] for match in get_json(report_results(client, claim, listings))["newMatches"]]


def list_match_ids(client):
    return [match["listingId"] for match in list_searches(client)[0]["matches"]]


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(29.9, 0), (30, 1)])
def test_search_is_claimed_once_in_30_minutes(api_client, time_machine, elapsed_minutes, expected_count):
    claim_searches(api_client)
    time_machine.shift(timedelta(minutes=elapsed_minutes))

    assert len(claim_searches(api_client)) == expected_count


def test_search_that_is_off_is_not_claimed(api_client, saved_search):
    save_search(api_client, saved_search["id"], enabled=False)

    assert claim_searches(api_client) == []


def test_switching_off_and_on_does_not_make_a_search_due(api_client, saved_search):
    claim_searches(api_client)
    save_search(api_client, saved_search["id"], enabled=False)
    save_search(api_client, saved_search["id"])

    assert claim_searches(api_client) == []


def test_nothing_is_claimed_at_the_daily_limit(api_client):
    claim_searches(api_client)
    UsageCounter.objects.update(count=600)
    save_search(api_client)

    assert claim_searches(api_client) == []


def test_first_check_notifies_nothing(api_client):
    assert run_check(api_client, [create_listing("1")]) == []


def test_first_check_stores_its_matches(api_client):
    run_check(api_client, [create_listing("1")])

    assert list_match_ids(api_client) == ["1"]


def test_only_an_unseen_listing_from_after_the_baseline_is_notified(api_client, time_machine):
    seen_listing = create_listing("seen")
    run_check(api_client, [seen_listing])
    time_machine.shift(timedelta(hours=1))

    listings = [create_listing("resurfaced", timedelta(days=9)), seen_listing, create_listing("new")]

    assert run_check(api_client, listings) == ["new"]


def test_repeated_results_notify_nothing(api_client, time_machine):
    run_check(api_client, [])
    time_machine.shift(timedelta(hours=1))
    [claim] = claim_searches(api_client)

    responses = [report_results(api_client, claim, [create_listing("1")] * 2) for _ in range(2)]

    assert [len(get_json(response)["newMatches"]) for response in responses] == [1, 0]


def test_evicted_id_is_not_notified_again(api_client, time_machine, monkeypatch):
    monkeypatch.setattr("shop.services.search_checks.MAX_SEEN_LISTINGS_PER_SEARCH", 2)
    run_check(api_client, [])
    time_machine.shift(timedelta(hours=1))
    listings = [create_listing(str(index), timedelta(minutes=index)) for index in range(5)]
    run_check(api_client, listings)
    time_machine.shift(timedelta(hours=1))

    assert run_check(api_client, listings) == []
    assert set(SavedSearch.objects.get().seen_listings) == {"0", "1"}


def test_search_keeps_its_20_newest_matches(api_client, time_machine):
    run_check(api_client, [create_listing(str(index), timedelta(days=index)) for index in range(1, 30)])
    time_machine.shift(timedelta(hours=1))

    run_check(api_client, [create_listing("0")])

    assert list_match_ids(api_client) == [str(index) for index in range(20)]


def test_new_criteria_start_from_a_new_baseline(api_client, saved_search):
    run_check(api_client, [create_listing("coat")])

    save_search(api_client, saved_search["id"], keywords="boots")

    assert run_check(api_client, [create_listing("boots")]) == []
    assert list_match_ids(api_client) == ["boots"]


def test_results_for_the_previous_criteria_are_ignored(api_client, saved_search):
    [claim] = claim_searches(api_client)
    save_search(api_client, saved_search["id"], keywords="boots")

    report_results(api_client, claim, [create_listing("coat")])

    assert list_match_ids(api_client) == []


def test_listing_from_while_the_search_was_off_is_not_notified(api_client, saved_search, time_machine):
    run_check(api_client, [])
    save_search(api_client, saved_search["id"], enabled=False)
    time_machine.shift(timedelta(days=2))
    save_search(api_client, saved_search["id"])

    assert run_check(api_client, [create_listing("1", timedelta(days=1))]) == []


def test_another_account_cannot_report_results(api_client, other_client):
    [claim] = claim_searches(api_client)

    assert get_error(report_results(other_client, claim, [])) == (404, "notFound")


@pytest.mark.django_db(transaction=True)
def test_search_goes_to_one_of_ten_concurrent_claims(user):
    claims = call_concurrently(lambda _: claim_searches(create_session_client(user)), range(10))

    assert sum(map(len, claims)) == 1
