import pytest

from ai.taxonomy import View
from tests.support.clients import get_error
from tests.support.flows import create_ready_items, edit_item, list_ids, push_item, reload_item, upload_photo


def test_changed_brand_refreshes_the_text(api_client, ready_item):
    assert edit_item(api_client, ready_item, brand="Lee")["title"] == "Lee jeans (en)"


def test_edited_text_field_survives_an_attribute_change(api_client, ready_item):
    edit_item(api_client, ready_item, title="My favourite jeans")

    item = edit_item(api_client, ready_item, category="shorts")

    assert (item["title"], item["hashtags"], item["isTextEdited"]) == ("My favourite jeans", ["shorts"], True)


def test_unchanged_text_in_an_edit_does_not_count_as_edited(api_client, ready_item):
    assert edit_item(api_client, ready_item, title=ready_item["title"], brand="Lee")["title"] == "Lee jeans (en)"


def test_regional_language_tag_rewrites_the_text_and_the_material(api_client, ready_item):
    item = edit_item(api_client, ready_item, language="PT-br")

    assert (item["language"], item["title"], item["material"]) == ("pt", "Levi's jeans (pt)", "100% cotton (pt)")


def test_language_change_keeps_a_typed_material(api_client, ready_item):
    edit_item(api_client, ready_item, material="Soft denim")

    assert edit_item(api_client, ready_item, language="de")["material"] == "Soft denim"


def test_unsupported_language_is_refused(api_client, ready_item):
    response = api_client.patch(f"/items/{ready_item['id']}", {"language": "ja"})

    assert get_error(response) == (400, "unsupportedLanguage")


def test_chosen_chip_follows_refreshed_prices(api_client, ready_item):
    edit_item(api_client, ready_item, priceChoice="quick")

    assert edit_item(api_client, ready_item, condition="newTags")["priceChosen"] == "17.00"


@pytest.mark.parametrize("price", ["12.50", "10.00"])
def test_custom_price_survives_refreshed_prices(api_client, ready_item, price):
    edit_item(api_client, ready_item, priceChosen=price)

    item = edit_item(api_client, ready_item, condition="newTags")

    assert (item["priceFair"], item["priceChosen"], item["priceChoice"]) == ("20.00", price, None)


def test_custom_price_is_not_carried_into_another_currency(api_client, ready_item):
    edit_item(api_client, ready_item, priceChosen="50")

    assert edit_item(api_client, ready_item, currency="gbp")["priceChosen"] == "9.00"


def test_account_currency_reprices_only_unpushed_items_without_a_custom_price(api_client):
    items = create_ready_items(api_client, 3)
    edit_item(api_client, items[1], priceChosen="50")
    push_item(api_client, items[2])

    api_client.patch("/account", {"currency": "GBP"})

    prices = [(item["priceChosen"], item["currency"]) for item in (reload_item(api_client, item) for item in items)]
    assert prices == [("9.00", "GBP"), ("50.00", "EUR"), ("10.00", "EUR")]


def test_blank_attribute_is_stored_as_null(api_client, ready_item):
    assert edit_item(api_client, ready_item, brand="  ")["brand"] is None


def test_hashtags_lose_signs_spaces_and_duplicates(api_client, ready_item):
    item = edit_item(api_client, ready_item, hashtags=["#denim", "blue jeans", "denim", "#"])

    assert item["hashtags"] == ["denim", "bluejeans"]


@pytest.mark.parametrize("text", ["<b>bold</b> & {brand} %s", "👖 jeans", "جينز أزرق", "'; DROP TABLE items; --"])
def test_text_is_stored_as_typed(api_client, ready_item, text):
    edit_item(api_client, ready_item, title=text, sellerNote=text)

    item = reload_item(api_client, ready_item)
    assert (item["title"], item["sellerNote"]) == (text, text)


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("title", "x" * 101, "max_length"),
        ("brand", "a\x00b", "null_characters_not_allowed"),
        ("hashtags", list("abcdef"), "max_length"),
        ("priceChosen", "0.99", "min_value"),
        ("priceChosen", "30000.01", "max_value"),
        ("colour", "octarine", "invalid_choice"),
    ],
)
def test_invalid_value_names_its_field(api_client, ready_item, field, value, expected_code):
    response = api_client.patch(f"/items/{ready_item['id']}", {field: value})

    assert [(error["field"], error["code"]) for error in response.json()["fieldErrors"]] == [(field, expected_code)]


def test_pushed_item_is_read_only(api_client, ready_item):
    push_item(api_client, ready_item)

    assert get_error(api_client.patch(f"/items/{ready_item['id']}", {"brand": "Lee"})) == (409, "itemReadOnly")


def test_reordering_keeps_the_photos_that_it_does_not_list(api_client, ready_item):
    cover_id, label_id = list_ids(ready_item["photos"])

    assert list_ids(edit_item(api_client, ready_item, photoOrder=[label_id])["photos"]) == [label_id, cover_id]


def test_removing_the_cover_twice_promotes_the_next_photo(api_client, ready_item):
    cover_id, label_id = list_ids(ready_item["photos"])
    edit_item(api_client, ready_item, removedPhotoIds=[cover_id])

    item = edit_item(api_client, ready_item, removedPhotoIds=[cover_id])

    assert [(photo["id"], photo["isCover"]) for photo in item["photos"]] == [(label_id, True)]


def test_removing_the_label_photo_keeps_what_was_read(api_client, ready_item):
    item = edit_item(api_client, ready_item, removedPhotoIds=[ready_item["photos"][1]["id"]])

    assert (item["brand"], item["labelReadings"]) == ("Levi's", [])


def test_last_photo_cannot_be_removed(api_client, ready_item):
    response = api_client.patch(f"/items/{ready_item['id']}", {"removedPhotoIds": list_ids(ready_item["photos"])})

    assert get_error(response) == (409, "itemNeedsPhoto")


def test_21st_photo_of_an_item_is_refused(api_client):
    [item] = create_ready_items(api_client, views=[View.DETAIL] * 20)

    assert get_error(upload_photo(api_client, item["batchId"], itemId=item["id"])) == (409, "itemFull")
