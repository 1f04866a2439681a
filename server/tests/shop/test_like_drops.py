"""Unless a test says otherwise: a rule of 10 % with a floor of 5.00, switched on at 3 likes and a price of 10.00."""

from datetime import timedelta

import pytest

from tests.support.clients import call_concurrently, create_session_client, get_json
from tests.support.shop_flows import SHOP_PATH, get_usage, list_changes, list_rules, report_change, save_rule


@pytest.fixture(autouse=True)
def price_rule(api_client):
    return get_json(save_rule(api_client))


def check_likes(client, listing_ids=("1",), shop_path=SHOP_PATH, **fields):
    listing = {"price": "10.00", "likeCount": 4, "isActive": True, **fields}
    body = {"listings": [{"listingId": listing_id, **listing} for listing_id in listing_ids], "endedListingIds": []}
    return get_json(client.post(f"{shop_path}/like-checks", body))["changes"]


def apply_drops(client, **fields):
    """Report each permitted drop as applied, and return the new prices."""
    changes = check_likes(client, **fields)
    return [get_json(report_change(client, change, is_applied=True))["newPrice"] for change in changes]


@pytest.mark.parametrize(
    ("live_price", "expected_prices"),
    [
        pytest.param("20.00", ["18.00"], id="from the live price"),
        pytest.param("12.25", ["11.03"], id="half a cent rounds up"),
        pytest.param("5.20", ["5.00"], id="held at the floor"),
        pytest.param("5.00", [], id="at the floor"),
        pytest.param("4.00", [], id="not raised to the floor"),
    ],
)
def test_new_like_drops_the_price(api_client, live_price, expected_prices):
    assert apply_drops(api_client, price=live_price) == expected_prices


def test_likes_from_before_the_rule_drop_nothing(api_client):
    assert check_likes(api_client, likeCount=3) == []


def test_like_that_is_removed_and_added_again_drops_nothing(api_client):
    check_likes(api_client, likeCount=2)

    assert check_likes(api_client, likeCount=3) == []


def test_rule_that_is_off_drops_nothing(api_client):
    save_rule(api_client, enabled=False)

    assert check_likes(api_client) == []


def test_switching_on_again_counts_from_the_live_likes(api_client):
    save_rule(api_client, enabled=False)
    save_rule(api_client, likeCount=1)

    assert apply_drops(api_client, likeCount=2) == ["9.00"]


def test_editing_a_rule_keeps_an_unchecked_like(api_client):
    save_rule(api_client, dropPercent=20, likeCount=4)

    assert apply_drops(api_client, likeCount=4) == ["8.00"]


@pytest.mark.parametrize(("elapsed_hours", "expected_prices"), [(23.9, []), (24.1, ["8.10"])])
def test_listing_drops_once_in_24_hours(api_client, time_machine, elapsed_hours, expected_prices):
    apply_drops(api_client)
    time_machine.move_to(timedelta(hours=elapsed_hours))

    assert apply_drops(api_client, price="9.00", likeCount=5) == expected_prices


def test_like_within_24_hours_is_discarded(api_client, time_machine):
    apply_drops(api_client)
    check_likes(api_client, price="9.00", likeCount=5)
    time_machine.move_to(timedelta(hours=25))

    assert check_likes(api_client, price="9.00", likeCount=5) == []


def test_switching_off_and_on_does_not_end_the_24_hours(api_client):
    apply_drops(api_client)
    save_rule(api_client, enabled=False)
    save_rule(api_client, likeCount=4)

    assert check_likes(api_client, price="9.00", likeCount=5) == []


def test_31st_drop_waits_for_the_next_day(api_client, time_machine):
    listing_ids = [str(number) for number in range(1, 32)]
    for listing_id in listing_ids:
        save_rule(api_client, listing_id)

    first_day_prices = apply_drops(api_client, listing_ids=listing_ids)
    time_machine.move_to(timedelta(days=1))

    assert (len(first_day_prices), apply_drops(api_client, listing_ids=["31"])) == (30, ["9.00"])


def test_reserved_listing_keeps_its_price(api_client):
    assert check_likes(api_client, isActive=False) == []


def test_reserved_listing_keeps_its_rule(api_client):
    check_likes(api_client, isActive=False)

    assert len(list_rules(api_client)) == 1


def test_sold_or_deleted_listing_ends_its_rule(api_client):
    api_client.post(f"{SHOP_PATH}/like-checks", {"listings": [], "endedListingIds": ["1"]})

    assert list_rules(api_client) == []


def test_rule_does_not_apply_to_another_shop(api_client):
    assert check_likes(api_client, shop_path="/shops/shop-2") == []


def test_check_records_its_time(api_client, time_machine):
    time_machine.move_to("2027-01-10T12:00Z", tick=False)

    check_likes(api_client, likeCount=3)

    assert list_rules(api_client)[0]["lastCheckedAt"] == "2027-01-10T12:00:00Z"


def test_unwritten_drop_is_returned_again_and_counts_once(api_client):
    [first_change] = check_likes(api_client)

    [second_change] = check_likes(api_client, likeCount=5)

    assert (second_change["id"], get_usage(api_client, "likeDrop")["count"]) == (first_change["id"], 1)


@pytest.mark.parametrize(("live_price", "expected_result"), [("9.00", "ok"), ("14.00", "failed")])
def test_unreported_drop_is_reconciled_with_the_live_price(api_client, live_price, expected_result):
    check_likes(api_client)

    assert check_likes(api_client, price=live_price, likeCount=5) == []
    assert [change["result"] for change in list_changes(api_client)] == [expected_result]


@pytest.mark.parametrize("rule_edit", [{"enabled": False}, {"floorPrice": "9.50"}])
def test_unwritten_drop_is_cancelled_by_an_edit(api_client, rule_edit):
    check_likes(api_client)

    save_rule(api_client, **rule_edit)

    assert check_likes(api_client) == []


def test_unwritten_drop_does_not_return_when_the_rule_is_switched_on_again(api_client):
    check_likes(api_client)
    save_rule(api_client, enabled=False)

    save_rule(api_client, likeCount=4)

    assert check_likes(api_client) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_checks_create_one_drop(api_client, user):
    call_concurrently(lambda _: check_likes(create_session_client(user)), range(10))

    assert len(list_changes(api_client)) == 1
