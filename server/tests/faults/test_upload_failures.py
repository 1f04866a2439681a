from contextlib import closing
from http.client import HTTPConnection

from urllib3 import encode_multipart_formdata

from dev.harness.processes import wait_until
from dev.harness.seller import generate_id
from tests.support.fake_ai import encode_test_photo

PHOTO = encode_test_photo()


def start_upload(stack, seller, batch, photo_id, unsent_byte_count):
    body, content_type = encode_multipart_formdata({"batchId": batch["id"], "order": "0", "file": ("a.jpg", PHOTO)})
    headers = {"Authorization": f"Token {seller.client.token}", "Content-Type": content_type}
    connection = HTTPConnection(stack.api_urls[0].removeprefix("http://"))
    sent_bytes = body[: len(body) - unsent_byte_count]
    connection.request("PUT", f"/photos/{photo_id}", sent_bytes, {**headers, "Content-Length": len(body)})
    return connection


def test_upload_whose_write_fails_is_stored_by_its_retry(seller, enable_fault):
    batch = seller.create_batch()

    with enable_fault("failed_write") as write:
        photo_ids = seller.upload_photos(batch, [PHOTO] * 3)

    assert write.is_reached()
    assert seller.list_intact_photo_ids(seller.group_batch(batch)) == set(photo_ids)


def test_upload_whose_network_drops_in_the_body_is_stored_by_its_retry(stack, seller):
    batch, photo_id = seller.create_batch(), generate_id()
    start_upload(stack, seller, batch, photo_id, unsent_byte_count=len(PHOTO) // 2).close()

    seller.upload_photo(batch, 0, PHOTO, photo_id)

    assert seller.list_intact_photo_ids(seller.group_batch(batch)) == {photo_id}


def test_upload_whose_network_drops_before_the_response_is_stored_once(stack, seller, enable_fault):
    batch, photo_id = seller.create_batch(), generate_id()
    with enable_fault("blocked_write") as write, closing(start_upload(stack, seller, batch, photo_id, 0)):
        wait_until(write.is_reached)

    seller.upload_photo(batch, 0, PHOTO, photo_id)

    assert seller.list_intact_photo_ids(seller.group_batch(batch)) == {photo_id}


def test_abandoned_requests_return_their_database_connections(stack, seller, enable_fault, settings):
    batch = seller.create_batch()
    photo_ids = {generate_id() for _ in range(settings.DATABASES["default"]["OPTIONS"]["pool"]["max_size"] + 1)}

    for photo_id in photo_ids:
        with enable_fault("blocked_write") as write, closing(start_upload(stack, seller, batch, photo_id, 0)):
            wait_until(write.is_reached)
        seller.upload_photo(batch, 0, PHOTO, photo_id)

    assert seller.list_intact_photo_ids(seller.group_batch(batch)) == photo_ids
