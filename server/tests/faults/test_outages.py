"""Each outage hits while an upload, an analysis and a generation are running and more jobs are queued."""

from concurrent.futures import ThreadPoolExecutor

import pytest
import requests

from dev.harness.client import ApiClient
from dev.harness.processes import wait_until
from dev.harness.seller import Seller
from tests.support.fake_ai import encode_test_photo

PHOTOS = [encode_test_photo(garment_index) for garment_index in range(3)]


def restart_process(stack, role):
    [process] = stack.list_processes(role)
    process.kill()
    process.start()


def cause_outage(stack, role):
    if role == "database":
        stack.drop_database_connections()
    else:
        restart_process(stack, role)


@pytest.mark.parametrize(
    ("role", "expected_statuses"),
    [
        # The generation that was running times out, and the seller can retry it.
        ("worker", ["failed", "ready", "ready"]),
        ("redis", ["ready"] * 3),
        ("api", ["ready"] * 3),
        ("database", ["ready"] * 3),
    ],
)
def test_outage_in_the_middle_of_a_batch_loses_nothing(stack, seller, enable_fault, role, expected_statuses):
    generating_batch = seller.create_grouped_batch(PHOTOS)
    uploading_batch = seller.create_batch()
    with (
        ThreadPoolExecutor() as executor,
        enable_fault("blocked_analysis") as analysis,
        enable_fault("blocked_generation") as generation,
    ):
        photo_ids = [seller.upload_photo(uploading_batch, 0, PHOTOS[0])]
        wait_until(analysis.is_reached)
        seller.request_generation(generating_batch, generating_batch["items"])
        wait_until(generation.is_reached)
        seller.client.send_request("PATCH", "/items/{id}", generating_batch["items"][0], json={"title": "My jeans"})
        photo_ids.append(seller.upload_photo(uploading_batch, 1, PHOTOS[1]))
        with enable_fault("blocked_write") as write:
            upload = executor.submit(seller.upload_photo, uploading_batch, 2, PHOTOS[2])
            wait_until(write.is_reached)

            cause_outage(stack, role)

    grouped_batch = seller.group_batch(uploading_batch)
    items = seller.wait_until_idle(generating_batch)["items"]
    assert seller.list_intact_photo_ids(grouped_batch) == {*photo_ids, upload.result()}
    assert [photo["view"] for item in grouped_batch["items"] for photo in item["photos"]] == ["whole"] * 3
    assert [item["status"] for item in items] == expected_statuses
    assert items[0]["title"] == "My jeans"
    assert seller.count_used_generations() == expected_statuses.count("ready")


def test_redis_restart_ends_the_event_streams_so_that_clients_refetch(stack, seller):
    assert seller.is_stream_open()

    restart_process(stack, "redis")

    wait_until(lambda: not seller.is_stream_open())


def test_events_arrive_again_after_a_redis_restart(stack, seller):
    restart_process(stack, "redis")
    stack.wait_until_ready()
    new_seller = Seller(ApiClient(stack.api_urls))

    new_seller.create_grouped_batch(PHOTOS)

    assert [event["type"] for event in new_seller.events].count("photoAnalysed") == len(PHOTOS)


def test_dropped_database_connections_fail_only_one_request(stack, seller):
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: seller.create_batch(), range(32)))  # Fills the connection pool.

    stack.drop_database_connections()

    assert [requests.get(f"{stack.api_urls[0]}/health").status_code for _ in range(3)] == [503, 204, 204]
