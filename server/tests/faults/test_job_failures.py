from tests.faults.fakes import CRASHING_GARMENT_INDEX
from tests.support.fake_ai import encode_test_photo


def test_generation_past_the_timeout_fails_and_costs_nothing(seller, enable_fault):
    batch = seller.create_grouped_batch([encode_test_photo()])

    with enable_fault("blocked_generation"):
        seller.request_generation(batch, batch["items"])
        [item] = seller.wait_until_idle(batch)["items"]

    assert (item["status"], item["generationError"]) == ("failed", "timeout")
    assert seller.count_used_generations() == 0


def test_photo_that_crashes_the_worker_fails_alone(seller):
    batch = seller.create_grouped_batch(list(map(encode_test_photo, [0, CRASHING_GARMENT_INDEX, 1])))

    seller.request_generation(batch, batch["items"])

    assert [item["status"] for item in seller.wait_until_idle(batch)["items"]] == ["ready", "ready", "failed"]
    assert seller.count_used_generations() == 2


def test_failed_write_of_a_studio_photo_is_retried_and_charged_once(seller, enable_fault):
    batch = seller.create_grouped_batch([encode_test_photo()])

    with enable_fault("failed_write") as write:
        [item] = seller.generate_items(batch, batch["items"])["items"]

    assert write.is_reached()
    assert seller.client.send_request("GET", "/photos/{id}?variant=studio", item["photos"][0]).content
    assert seller.count_used_generations() == 1
