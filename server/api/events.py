"""The events of `GET /events`. They carry only ids: the database is the truth, and the client refetches."""

import json
from dataclasses import asdict, dataclass
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from pydantic.alias_generators import to_camel, to_snake


@dataclass(frozen=True)
class BatchChanged:
    """The batch's status or groups changed, or it was deleted."""

    batch_id: UUID


@dataclass(frozen=True)
class ItemChanged:
    """The item changed or was deleted, and with it the counts of its batch."""

    item_id: UUID
    batch_id: UUID


@dataclass(frozen=True)
class PhotoAnalysed:
    """The photo's analysis ended."""

    photo_id: UUID
    batch_id: UUID


@dataclass(frozen=True)
class QuotaChanged:
    """The quota or the plan changed."""


@dataclass(frozen=True)
class ExtensionPaired:
    """An extension redeemed the pairing code."""


ServerEvent = BatchChanged | ItemChanged | PhotoAnalysed | QuotaChanged | ExtensionPaired


def get_event_type(event_class: type[ServerEvent]) -> str:
    return to_camel(to_snake(event_class.__name__))


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(user_id: UUID, event: ServerEvent) -> None:
    """Send `event` to the user's open streams once the current transaction commits."""
    ids = {to_camel(name): str(value) for name, value in asdict(event).items()}
    _send_on_commit(user_id, {"type": "send.event", "json": json.dumps({"type": get_event_type(type(event)), **ids})})


def close_event_streams(user_id: UUID) -> None:
    """End the user's open streams. Only clients whose token is still valid can reconnect."""
    _send_on_commit(user_id, {"type": "close.stream"})


def _send_on_commit(user_id: UUID, message: dict[str, str]) -> None:
    def send_message() -> None:
        async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)(get_group_name(user_id), message)

    # A Redis outage must not fail a committed write. It also ends the streams, so that clients refetch.
    transaction.on_commit(send_message, robust=True)
