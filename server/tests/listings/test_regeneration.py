from listings.services import regeneration
from tests.support.clients import get_error, get_json
from tests.support.flows import create_generating_item, edit_item


def regenerate_text(client, item):
    return get_json(client.post(f"/items/{item['id']}/regenerate"))


def undo_regeneration(client, item):
    return get_json(client.post(f"/items/{item['id']}/regenerate/undo"))


def test_regeneration_gives_another_wording(api_client, ready_item):
    assert regenerate_text(api_client, ready_item)["description"] != ready_item["description"]


def test_regeneration_rewrites_edited_text_from_the_edited_attributes(api_client, ready_item):
    edit_item(api_client, ready_item, description="Mine", brand="Lee", sellerNote="Small mark")

    assert regenerate_text(api_client, ready_item)["description"].startswith("Lee jeans (en), Small mark")


def test_undo_restores_the_sellers_text_across_several_regenerations(api_client, ready_item):
    edit_item(api_client, ready_item, title="My favourite jeans")
    regenerate_text(api_client, ready_item)
    regenerate_text(api_client, ready_item)

    undo_regeneration(api_client, ready_item)
    item = undo_regeneration(api_client, ready_item)

    assert (item["title"], item["description"]) == ("My favourite jeans", ready_item["description"])
    assert not item["canUndoRegeneration"]


def test_wording_keeps_changing_beyond_the_undo_limit(api_client, ready_item, monkeypatch):
    monkeypatch.setattr(regeneration, "MAX_UNDO_COUNT", 1)

    assert len({regenerate_text(api_client, ready_item)["description"] for _ in range(3)}) == 3


def test_undo_ends_at_its_limit(api_client, ready_item, monkeypatch):
    monkeypatch.setattr(regeneration, "MAX_UNDO_COUNT", 1)
    expected_description = regenerate_text(api_client, ready_item)["description"]
    regenerate_text(api_client, ready_item)

    item = undo_regeneration(api_client, ready_item)

    assert (item["description"], item["canUndoRegeneration"]) == (expected_description, False)


def test_undo_keeps_text_that_was_typed_after_the_regeneration(api_client, ready_item):
    regenerate_text(api_client, ready_item)
    edit_item(api_client, ready_item, title="Typed later")

    assert undo_regeneration(api_client, ready_item)["title"] == "Typed later"


def test_undo_without_a_regeneration_changes_no_text(api_client, ready_item):
    assert undo_regeneration(api_client, ready_item)["description"] == ready_item["description"]


def test_item_without_a_listing_cannot_be_regenerated(api_client):
    item = create_generating_item(api_client)

    assert get_error(api_client.post(f"/items/{item['id']}/regenerate")) == (409, "itemNotGenerated")
