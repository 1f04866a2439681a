from io import BytesIO
from unittest.mock import DEFAULT, Mock
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from PIL import ExifTags, Image

from listings.models import Batch, Job, Photo
from listings.services import uploads
from tests.support.clients import call_concurrently, create_session_client, get_error, get_json
from tests.support.conversions import kill_process
from tests.support.flows import create_batch, get_batch, list_stored_files, run_jobs, upload_photo


@pytest.fixture
def batch_id(api_client):
    return create_batch(api_client)


def encode_camera_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    exif.get_ifd(ExifTags.IFD.Exif)[ExifTags.Base.DateTimeOriginal] = "2026:03:01 10:20:30"
    output = BytesIO()
    Image.new("RGB", (1200, 900)).save(output, "JPEG", exif=exif, comment="private")
    return output.getvalue()


def test_creating_a_batch_twice_makes_one_batch(api_client, batch_id):
    assert get_json(api_client.post("/batches", {"id": batch_id}))["status"] == "uploading"
    assert Batch.objects.count() == 1


def test_batch_id_of_another_account_is_refused(other_client, batch_id):
    assert get_error(other_client.post("/batches", {"id": batch_id})) == (404, "notFound")


def test_stored_photo_is_upright_and_has_no_metadata(api_client, batch_id):
    photo = get_json(upload_photo(api_client, batch_id, encode_camera_photo()))

    image = Image.open(BytesIO(api_client.get(f"/photos/{photo['id']}").content))

    assert image.size == (photo["width"], photo["height"]) == (900, 1200)
    assert not {"exif", "comment"} & set(image.info)


def test_thumbnail_is_small_and_privately_cached(api_client, batch_id):
    photo = get_json(upload_photo(api_client, batch_id, encode_camera_photo()))

    response = api_client.get(f"/photos/{photo['id']}?variant=thumbnail", headers={"Accept": "image/*"})

    assert Image.open(BytesIO(response.content)).size == (420, 560)
    assert response["Cache-Control"].startswith("private")


def test_missing_studio_variant_is_not_found(api_client, batch_id):
    photo = get_json(upload_photo(api_client, batch_id))

    assert get_error(api_client.get(f"/photos/{photo['id']}?variant=studio")) == (404, "notFound")


@pytest.mark.parametrize(("fields", "expected_year"), [({}, 2026), ({"capturedAt": "2025-05-05T12:00:00Z"}, 2025)])
def test_capture_time_comes_from_the_device_or_else_the_file(api_client, batch_id, fields, expected_year):
    upload_photo(api_client, batch_id, encode_camera_photo(), **fields)

    assert Photo.objects.get().captured_at.year == expected_year


def test_upload_is_analysed_before_grouping_is_requested(api_client, batch_id):
    upload_photo(api_client, batch_id)

    run_jobs()

    batch = get_batch(api_client, batch_id)
    assert (batch["status"], batch["analysedPhotoCount"]) == ("uploading", 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_of_an_upload_store_one_photo(user, batch_id):
    photo_id = uuid4()
    clients = [create_session_client(user) for _ in range(4)]

    responses = call_concurrently(lambda client: upload_photo(client, batch_id, photo_id=photo_id), clients)

    assert {response.status_code for response in responses} == {200}
    assert (Photo.objects.count(), Job.objects.count(), len(list_stored_files())) == (1, 1, 2)


@pytest.mark.parametrize(("content", "expected_code"), [(b"", "photoEmpty"), (b"%PDF-1.7", "photoUnreadable")])
def test_bad_file_is_refused_with_its_code(api_client, batch_id, content, expected_code):
    assert get_error(upload_photo(api_client, batch_id, content)) == (400, expected_code)


def test_photo_that_crashes_the_decoder_is_refused_as_unreadable(api_client, batch_id, monkeypatch):
    monkeypatch.setattr(uploads, "convert_photo", kill_process)

    assert get_error(upload_photo(api_client, batch_id)) == (400, "photoUnreadable")


@pytest.mark.parametrize(
    ("limit_name", "expected_code"), [("MAX_PHOTOS_PER_BATCH", "batchFull"), ("MAX_PHOTOS_PER_ACCOUNT", "storageFull")]
)
def test_photo_beyond_a_limit_is_refused(api_client, batch_id, monkeypatch, limit_name, expected_code):
    monkeypatch.setattr(uploads, limit_name, 1)
    upload_photo(api_client, batch_id)

    assert get_error(upload_photo(api_client, batch_id)) == (409, expected_code)


def test_repeated_upload_succeeds_in_a_full_batch(api_client, batch_id, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_PHOTOS_PER_BATCH", 1)
    photo = get_json(upload_photo(api_client, batch_id))

    assert get_json(upload_photo(api_client, batch_id, photo_id=photo["id"])) == photo


def test_upload_to_another_accounts_batch_is_refused(other_client, batch_id):
    assert get_error(upload_photo(other_client, batch_id)) == (404, "notFound")


def test_upload_to_another_accounts_item_is_refused(other_client, ready_item):
    response = upload_photo(other_client, create_batch(other_client), itemId=ready_item["id"])

    assert get_error(response) == (404, "notFound")


def test_failed_storage_write_leaves_no_photo_and_no_file(api_client, batch_id, monkeypatch):
    write_outcomes = [DEFAULT, OSError("No space left on device")]
    monkeypatch.setattr(default_storage, "save", Mock(wraps=default_storage.save, side_effect=write_outcomes))
    api_client.raise_request_exception = False

    response = upload_photo(api_client, batch_id)

    assert get_error(response) == (500, "serverError")
    assert (Photo.objects.count(), list_stored_files()) == (0, [])
