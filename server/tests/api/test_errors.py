from unittest.mock import Mock

import pytest
from redis import ConnectionError as RedisConnectionError
from redis import Redis

from tests.support.clients import get_error
from tests.support.flows import create_batch


@pytest.mark.parametrize(
    "body", ["{", "[]", "null", '"text"', "[" * 100_000, b"\xff", '{"id": NaN}'], ids=lambda body: repr(body[:12])
)
def test_malformed_json_is_an_invalid_request(api_client, body):
    assert get_error(api_client.post("/batches", body, content_type="application/json")) == (400, "invalidRequest")


def test_unknown_route_has_the_error_shape(api_client):
    assert api_client.get("/unknown").json() == {
        "code": "notFound",
        "message": "No route matches the path.",
        "fieldErrors": [],
    }


def test_wrong_method_has_the_error_shape(api_client):
    assert get_error(api_client.delete("/quota")) == (405, "invalidRequest")


def test_wrong_content_type_has_the_error_shape(api_client):
    assert get_error(api_client.post("/batches", "id=1", content_type="text/plain")) == (415, "invalidRequest")


def test_nested_field_error_names_its_path_in_camel_case(api_client):
    batch_id = create_batch(api_client)

    response = api_client.put(f"/batches/{batch_id}/groups", {"groups": [{"id": batch_id, "photoIds": ["x"]}]})

    assert [error["field"] for error in response.json()["fieldErrors"]] == ["groups.0.photoIds.0"]


def test_health_check_passes_with_postgresql_and_redis(anonymous_client):
    assert anonymous_client.get("/health").status_code == 204


def test_health_check_reports_a_redis_outage(anonymous_client, monkeypatch):
    monkeypatch.setattr(Redis, "ping", Mock(side_effect=RedisConnectionError))

    assert get_error(anonymous_client.get("/health")) == (503, "serviceUnavailable")
