from io import BytesIO
from unittest.mock import Mock

import pytest
from PIL import Image

from ai.results import StudioResult, StudioSkipReason
from listings import choices
from tests.support.flows import create_ready_items, edit_item, reload_item, run_jobs


@pytest.fixture
def item_without_studio(api_client):
    api_client.patch("/account", {"isStudioDefault": False})
    return create_ready_items(api_client)[0]


def get_studio_state(item, photo_index=0):
    photo = item["photos"][photo_index]
    return photo["studioStatus"], photo["studioSkipReason"], photo["isStudioShown"]


def test_whole_view_is_shown_in_its_studio_version(ready_item):
    assert get_studio_state(ready_item) == ("ready", None, True)


@pytest.mark.parametrize(("variant", "is_white"), [("studio", True), ("studioThumbnail", True), ("original", False)])
def test_studio_variants_are_served_beside_the_original(api_client, ready_item, variant, is_white):
    response = api_client.get(f"/photos/{ready_item['photos'][0]['id']}?variant={variant}")

    assert (Image.open(BytesIO(response.content)).getpixel((0, 0)) == (255, 255, 255)) == is_white


@pytest.mark.parametrize("reason", StudioSkipReason)
def test_skipped_photo_keeps_its_original_and_names_the_reason(api_client, fake_ai, monkeypatch, reason):
    monkeypatch.setattr(fake_ai, "render_studio", Mock(return_value=StudioResult(None, reason, None)))

    [item] = create_ready_items(api_client)

    assert get_studio_state(item) == ("skipped", choices.StudioSkipReason(reason), False)


def test_item_switch_shows_the_original(api_client, ready_item):
    assert get_studio_state(edit_item(api_client, ready_item, isStudioEnabled=False)) == ("ready", None, False)


def test_photo_switch_shows_the_original(api_client, ready_item):
    item = edit_item(api_client, ready_item, studioDisabledPhotoIds=[ready_item["photos"][0]["id"]])

    assert get_studio_state(item) == ("ready", None, False)


def test_photo_switch_can_be_turned_on_again(api_client, ready_item):
    edit_item(api_client, ready_item, studioDisabledPhotoIds=[ready_item["photos"][0]["id"]])

    assert get_studio_state(edit_item(api_client, ready_item, studioDisabledPhotoIds=[])) == ("ready", None, True)


def test_nothing_is_rendered_while_the_studio_is_off(item_without_studio):
    assert get_studio_state(item_without_studio) == ("none", None, False)


def test_switching_the_studio_on_renders_the_photos(api_client, item_without_studio):
    pending_item = edit_item(api_client, item_without_studio, isStudioEnabled=True)
    run_jobs()

    assert get_studio_state(pending_item) == ("pending", None, False)
    assert get_studio_state(reload_item(api_client, pending_item)) == ("ready", None, True)


def test_switching_the_studio_on_again_retries_a_failed_rendering(
    api_client, item_without_studio, fake_ai, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(fake_ai, "render_studio", Mock(side_effect=RuntimeError))
        edit_item(api_client, item_without_studio, isStudioEnabled=True)
        run_jobs()
    failed_item = reload_item(api_client, item_without_studio)

    edit_item(api_client, failed_item, isStudioEnabled=True)
    run_jobs()

    assert get_studio_state(failed_item) == ("skipped", "failure", False)
    assert get_studio_state(reload_item(api_client, failed_item)) == ("ready", None, True)
