"""The steps that a seller's app takes, over HTTP."""

import json
import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from math import inf
from threading import Event, Lock, Thread
from typing import Any
from uuid import uuid4

import requests

from dev.harness.client import ApiClient
from dev.harness.processes import WAIT_TIMEOUT_SECONDS

Json = dict[str, Any]

UPLOAD_CONCURRENCY = 3  # As in the app's upload queue.
# A fault can end the event stream, so a wait also refetches at this interval.
REFETCH_INTERVAL_SECONDS = 3


def generate_id() -> str:
    return str(uuid4())


class Seller:
    """A signed-in account on the Business plan, with an open event stream."""

    def __init__(self, client: ApiClient, email: str | None = None) -> None:
        self.client = client
        self.events: list[Json] = []
        self._change_signal = Event()
        credentials = {"email": email or f"{generate_id()}@example.com"}
        client.token = client.send_request("POST", "/dev/session", json=credentials).json()["token"]
        client.send_request("POST", "/dev/plan", json={"plan": "business"})
        stream = client.send_request("GET", "/events", stream=True)
        self._event_thread = Thread(target=self._read_events, args=[stream], daemon=True)
        self._event_thread.start()

    def is_stream_open(self) -> bool:
        return self._event_thread.is_alive()

    def create_batch(self) -> Json:
        return dict(self.client.send_request("POST", "/batches", json={"id": generate_id()}).json())

    def fetch_batch(self, batch: Json) -> Json:
        return dict(self.client.fetch_json("/batches/{id}", batch))

    def upload_photo(self, batch: Json, order: int, content: bytes, photo_id: str | None = None) -> str:
        photo_id = photo_id or generate_id()
        fields = {"batchId": batch["id"], "order": order}
        self.client.send_request("PUT", "/photos/{id}", {"id": photo_id}, data=fields, files={"file": content})
        return photo_id

    def upload_photos(self, batch: Json, contents: Sequence[bytes], bits_per_second: float = inf) -> list[str]:
        """Return the photos' ids. Each photo first occupies the seller's uplink for its transfer time."""
        uplink = Lock()

        def transfer_photo(order: int) -> str:
            with uplink:
                time.sleep(len(contents[order]) * 8 / bits_per_second)
            return self.upload_photo(batch, order, contents[order])

        with ThreadPoolExecutor(UPLOAD_CONCURRENCY) as executor:
            return list(executor.map(transfer_photo, range(len(contents))))

    def group_batch(self, batch: Json) -> Json:
        self.client.send_request("POST", "/batches/{id}/group", batch)
        return self.wait_until_idle(batch)

    def create_grouped_batch(self, contents: Sequence[bytes]) -> Json:
        batch = self.create_batch()
        self.upload_photos(batch, contents)
        return self.group_batch(batch)

    def request_generation(self, batch: Json, items: Sequence[Json]) -> None:
        body = {"itemIds": [item["id"] for item in items], "department": "women"}
        self.client.send_request("POST", "/batches/{id}/generate", batch, json=body)

    def generate_items(self, batch: Json, items: Sequence[Json]) -> Json:
        """Return the batch once `items` are ready."""
        self.request_generation(batch, items)
        batch = self.wait_until_idle(batch)
        if batch["itemCounts"]["failed"]:
            raise RuntimeError(f"A generation of batch {batch['id']} failed: {batch['itemCounts']}")
        return batch

    def wait_until_idle(self, batch: Json) -> Json:
        """Refetch the batch after each change event, as the app does, until no grouping or generation is pending."""
        deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            self._change_signal.clear()
            batch = self.fetch_batch(batch)
            if batch["status"] not in ("grouping", "generating"):
                return batch
            self._change_signal.wait(REFETCH_INTERVAL_SECONDS)
        raise TimeoutError(f"Batch {batch['id']} is still {batch['status']} after {WAIT_TIMEOUT_SECONDS} s.")

    def list_intact_photo_ids(self, batch: Json) -> set[str]:
        """Return the ids of the batch's photos that belong to an item and can be downloaded."""
        photo_ids = set()
        for item in self.fetch_batch(batch)["items"]:
            for photo in item["photos"]:
                with suppress(requests.RequestException):
                    self.client.send_request("GET", "/photos/{id}", photo)
                    photo_ids.add(photo["id"])
        return photo_ids

    def count_used_generations(self) -> int:
        quota = self.client.fetch_json("/quota")
        return int(quota["limit"] - quota["remaining"])

    def _read_events(self, stream: requests.Response) -> None:
        with suppress(requests.RequestException):
            for line in stream.iter_lines(chunk_size=None):
                if line.startswith(b"data:"):
                    self.events.append(event := json.loads(line.removeprefix(b"data:")))
                    if event["type"] in ("batchChanged", "itemChanged"):
                        self._change_signal.set()
