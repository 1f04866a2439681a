import pytest

from tests.support.clients import get_error
from tests.support.shop_flows import list_rules, save_rule


def test_listing_has_one_rule(api_client):
    save_rule(api_client, dropPercent=10)
    save_rule(api_client, dropPercent=25)

    assert [rule["dropPercent"] for rule in list_rules(api_client)] == [25]


def test_rule_belongs_to_its_shop_and_account(api_client, other_client):
    save_rule(api_client)

    assert (list_rules(api_client, "/shops/shop-2"), list_rules(other_client)) == ([], [])


@pytest.mark.parametrize("fields", [{"dropPercent": 4}, {"dropPercent": 31}, {"floorPrice": "0.50"}, {"likeCount": -1}])
def test_invalid_rule_is_refused(api_client, fields):
    assert get_error(save_rule(api_client, **fields)) == (400, "invalidRequest")


def test_rule_beyond_the_account_limit_is_refused(api_client, monkeypatch):
    monkeypatch.setattr("shop.services.price_rules.MAX_PRICE_RULES_PER_ACCOUNT", 1)
    save_rule(api_client, "1")

    assert get_error(save_rule(api_client, "2")) == (409, "priceRuleLimitReached")
