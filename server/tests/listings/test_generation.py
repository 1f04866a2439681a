from unittest.mock import Mock

import pytest

from ai.taxonomy import View
from listings.models import LabelReading
from tests.support.clients import get_error, get_json
from tests.support.fake_ai import encode_test_photo
from tests.support.flows import (
    create_generating_item,
    create_grouped_batch,
    create_ready_items,
    edit_item,
    get_batch,
    list_ids,
    reload_item,
    request_generation,
    run_before,
    run_jobs,
    upload_photo,
)


def get_reading(item, field):
    return next(reading for reading in item["labelReadings"] if reading["field"] == field)


def add_label_photo(client, item):
    get_json(upload_photo(client, item["batchId"], encode_test_photo(view=View.LABEL), itemId=item["id"]))


@pytest.fixture
def unlabelled_item(api_client):
    return create_ready_items(api_client, views=[View.WHOLE])[0]


def test_generation_fills_attributes_text_and_prices(ready_item):
    expected = {
        "status": "ready",
        "title": "Levi's jeans (en)",
        "hashtags": ["jeans"],
        "brand": "Levi's",
        "material": "100% cotton (en)",
        "colour": "navy",
        "hasHangTag": True,
        "priceQuick": "7.00",
        "priceFair": "10.00",
        "priceMax": "15.00",
        "priceChosen": "10.00",
        "priceBasis": {"sampleCount": 1200, "brand": "Levi's", "isRough": False},
    }

    assert {key: ready_item[key] for key in expected} == expected


def test_reading_names_its_photo_and_region(ready_item):
    expected_region = {"left": 0.25, "top": 0.5, "width": 0.5, "height": 0.125, "textQuarterTurns": 1}

    reading = get_reading(ready_item, "brand")

    assert (reading["photoId"], reading["region"]) == (ready_item["photos"][1]["id"], expected_region)


def test_region_stored_without_a_rotation_is_not_rotated(api_client, ready_item):
    LabelReading.objects.update(region={"left": 0, "top": 0, "width": 1, "height": 1})

    assert get_reading(reload_item(api_client, ready_item), "brand")["region"]["textQuarterTurns"] == 0


def test_uncertain_reading_is_suggested_and_not_filled_in(ready_item):
    reading = get_reading(ready_item, "size")

    assert (ready_item["size"], reading["value"], reading["isCertain"]) == (None, "M", False)


def test_generation_follows_the_settings_at_the_time_of_the_request(api_client):
    batch = create_grouped_batch(api_client)
    api_client.patch("/account", {"listingLanguage": "fr", "defaultPriceChoice": "max", "currency": "GBP"})

    request_generation(api_client, batch)
    run_jobs()

    item = reload_item(api_client, batch["items"][0])
    assert (item["title"], item["priceChosen"], item["currency"]) == ("Levi's jeans (fr)", "14.00", "GBP")


def test_currency_without_data_leaves_the_price_to_the_seller(api_client):
    api_client.patch("/account", {"currency": "PLN"})

    [item] = create_ready_items(api_client)

    assert (item["status"], item["priceFair"], item["priceChosen"], item["priceBasis"]) == ("ready", None, None, None)


def test_condition_set_on_an_item_takes_precedence_over_the_batchs(api_client):
    batch = create_grouped_batch(api_client, 2)
    edit_item(api_client, batch["items"][0], condition="good")

    items = get_json(request_generation(api_client, batch, condition="veryGood", department="men"))["items"]

    assert [(item["condition"], item["department"]) for item in items] == [("good", "men"), ("veryGood", "men")]


def test_only_the_chosen_items_are_generated(api_client):
    batch = create_grouped_batch(api_client, 2)

    request_generation(api_client, batch, itemIds=list_ids(batch["items"])[1:])
    run_jobs()

    assert [item["status"] for item in get_batch(api_client, batch["id"])["items"]] == ["draftLocal", "ready"]


def test_item_of_another_batch_is_refused(api_client, ready_item):
    response = request_generation(api_client, create_grouped_batch(api_client), itemIds=[ready_item["id"]])

    assert get_error(response) == (404, "notFound")


def test_items_with_equal_attributes_get_different_wordings(api_client):
    first, second = create_ready_items(api_client, 2)

    assert first["description"] != second["description"]


def test_each_photo_is_analysed_once(api_client, fake_ai, monkeypatch):
    monkeypatch.setattr(fake_ai, "analyse_photo", Mock(wraps=fake_ai.analyse_photo))
    [item] = create_ready_items(api_client)

    add_label_photo(api_client, item)
    run_jobs()

    assert fake_ai.analyse_photo.call_count == 3


def test_edit_made_during_generation_is_kept(api_client, fake_ai, monkeypatch):
    item = create_generating_item(api_client)
    run_before(monkeypatch, fake_ai, "read_labels", lambda: edit_item(api_client, item, brand="Lee", title="My jeans"))

    run_jobs()

    item = reload_item(api_client, item)
    assert (item["status"], item["brand"], item["title"]) == ("ready", "Lee", "My jeans")


def test_item_without_an_analysed_photo_fails_and_can_be_retried(api_client, fake_ai, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(fake_ai, "analyse_photo", Mock(side_effect=RuntimeError))
        [failed_item] = create_ready_items(api_client, views=[View.WHOLE])

    api_client.post(f"/items/{failed_item['id']}/generate")
    run_jobs()

    assert (failed_item["status"], reload_item(api_client, failed_item)["status"]) == ("failed", "ready")


def test_item_reports_that_an_added_photo_is_being_read(api_client, unlabelled_item):
    add_label_photo(api_client, unlabelled_item)

    assert reload_item(api_client, unlabelled_item)["isReadingLabels"]


def test_added_label_photo_fills_the_brand_and_the_text(api_client, unlabelled_item):
    add_label_photo(api_client, unlabelled_item)
    run_jobs()

    item = reload_item(api_client, unlabelled_item)
    assert (item["brand"], item["title"], item["isReadingLabels"]) == ("Levi's", "Levi's jeans (en)", False)


def test_added_label_photo_does_not_overwrite_a_typed_brand(api_client, unlabelled_item):
    edit_item(api_client, unlabelled_item, brand="Lee")

    add_label_photo(api_client, unlabelled_item)
    run_jobs()

    assert reload_item(api_client, unlabelled_item)["brand"] == "Lee"


def test_label_photo_added_during_generation_is_read(api_client, fake_ai, monkeypatch):
    batch = create_grouped_batch(api_client, views=[View.WHOLE])
    [item] = get_json(request_generation(api_client, batch))["items"]
    run_before(monkeypatch, fake_ai, "read_labels", lambda: add_label_photo(api_client, item))

    run_jobs()

    assert reload_item(api_client, item)["brand"] == "Levi's"


def test_failure_to_read_an_added_photo_keeps_the_listing(api_client, unlabelled_item, fake_ai, monkeypatch):
    monkeypatch.setattr(fake_ai, "read_labels", Mock(side_effect=RuntimeError))

    add_label_photo(api_client, unlabelled_item)
    run_jobs()

    item = reload_item(api_client, unlabelled_item)
    assert (item["status"], item["title"], item["isReadingLabels"]) == ("ready", unlabelled_item["title"], False)
