"""Schemathesis generates valid and invalid requests for every operation."""

from contextlib import contextmanager
from copy import deepcopy

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.support.clients import roll_back_changes
from tests.support.openapi import OPERATIONS, PATH_PARAMETERS, SCHEMA, VALID_STRINGS

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]


def narrow_strings(schema, name=None):
    """Limit ids, codes and prices to valid ones, so that most generated requests get past validation."""
    for key, child in schema.get("properties", {}).items():
        narrow_strings(child, key)
    if "items" in schema:
        narrow_strings(schema["items"])
    key = schema.get("format", name)
    if schema.get("type") == "string" and key in VALID_STRINGS.keys() - {"date-time", "email"}:
        schema["enum"] = [VALID_STRINGS[key]]


@pytest.fixture(scope="module")
def api_schema():
    document = deepcopy(SCHEMA)
    for name, schema in document["components"]["schemas"].items():
        if name.endswith("Request"):
            narrow_strings(schema)
    api_schema = schemathesis.openapi.from_dict(document)
    api_schema.config.generation.update(with_security_parameters=False)
    api_schema.app = WSGIHandler()
    return api_schema


@contextmanager
def keep_connection_open():
    """Keep the test's transaction across requests, as Django's test client does."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    try:
        yield
    finally:
        for signal in (request_started, request_finished):
            signal.connect(close_old_connections)


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_response_is_in_the_schema_and_no_server_error(api_schema, operation_client, method, path):
    path_parameters = {name: value for name, value in PATH_PARAMETERS.items() if f"{{{name}}}" in path}
    operation = api_schema[path][method]
    modes = schemathesis.GenerationMode if operation.body or operation.query else [schemathesis.GenerationMode.POSITIVE]
    headers = {"Authorization": operation_client.defaults["HTTP_AUTHORIZATION"]}

    @given(strategies.one_of(operation.as_strategy(mode, path_parameters=path_parameters) for mode in modes))
    @settings(max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
    def check_case(case):
        with keep_connection_open(), roll_back_changes():
            case.call_and_validate(headers=headers, checks=CHECKS)

    check_case()
