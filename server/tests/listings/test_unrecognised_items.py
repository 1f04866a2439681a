"""Items in whose photos the AI recognises nothing."""

import pytest

from ai.results import Appearance
from ai.taxonomy import View
from tests.support.clients import get_error, get_json
from tests.support.flows import (
    create_ready_items,
    edit_item,
    push_item,
    reload_item,
    reserve_push,
    run_jobs,
    upload_photo,
)

EMPTY_LISTING = {
    "title": "",
    "description": "",
    "hashtags": [],
    **dict.fromkeys(["priceQuick", "priceFair", "priceMax", "priceChosen", "priceBasis"]),
}


def get_listing(item):
    return {key: item[key] for key in EMPTY_LISTING}


@pytest.fixture
def unrecognised_item(api_client, fake_ai, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(fake_ai, "classify_appearance", lambda analyses: Appearance())
        return create_ready_items(api_client, views=[View.DETAIL])[0]


def test_item_gets_no_text_and_no_prices(unrecognised_item):
    assert get_listing(unrecognised_item) == EMPTY_LISTING


def test_push_is_refused(api_client, unrecognised_item):
    assert get_error(reserve_push(api_client, unrecognised_item)) == (409, "itemIncomplete")


def test_typed_title_and_price_are_enough_for_a_push(api_client, unrecognised_item):
    edit_item(api_client, unrecognised_item, title="Silk scarf", priceChosen="6.00")

    assert push_item(api_client, unrecognised_item)["status"] == "pushed"


@pytest.mark.parametrize(
    "fields", [{"category": "skirt"}, {"colour": "red"}, {"brand": "Lee"}, {"size": "M"}, {"material": "Silk"}]
)
def test_one_garment_fact_gives_text_and_prices(api_client, unrecognised_item, fields):
    item = edit_item(api_client, unrecognised_item, **fields)

    assert all(get_listing(item).values())


def test_edit_without_a_garment_fact_leaves_the_listing_empty(api_client, unrecognised_item):
    item = edit_item(api_client, unrecognised_item, department="men", condition="newTags", currency="GBP")

    assert get_listing(item) == EMPTY_LISTING


def test_added_garment_photo_gives_text_and_prices(api_client, unrecognised_item):
    get_json(upload_photo(api_client, unrecognised_item["batchId"], itemId=unrecognised_item["id"]))
    run_jobs()

    item = reload_item(api_client, unrecognised_item)
    assert (item["title"], item["priceChosen"]) == ("Unbranded jeans (en)", "10.00")


def test_first_fact_keeps_the_typed_title_and_price(api_client, unrecognised_item):
    edit_item(api_client, unrecognised_item, title="Silk skirt", priceChosen="6.00")

    item = edit_item(api_client, unrecognised_item, category="skirt")

    assert (item["title"], item["priceChosen"], item["hashtags"]) == ("Silk skirt", "6.00", ["skirt"])


def test_regeneration_keeps_the_typed_text(api_client, unrecognised_item):
    edit_item(api_client, unrecognised_item, title="Silk scarf")

    assert get_json(api_client.post(f"/items/{unrecognised_item['id']}/regenerate"))["title"] == "Silk scarf"
