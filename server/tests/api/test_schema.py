"""Sends requests that Schemathesis generates from openapi.json to the application, in-process.

For a long run: FUZZ_EXAMPLE_COUNT=300 pytest tests/api/test_schema.py --capture=no
"""

import json
import os
from collections import Counter

import hypothesis
import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.core.management import call_command
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import strategies
from schemathesis import GenerationMode, checks

from crispin.accounts.sessions import start_session
from tests.api.edge_values import EDGE_VALUES, TAMPERED_CURSORS, list_leaf_paths, replace_leaf
from tests.api.operations import OPENAPI_PATH, OPERATIONS, roll_back_changes

EXAMPLES_PER_OPERATION = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
schema.config.generation.update(with_security_parameters=False)


@pytest.fixture(autouse=True)
def keep_connection_open():
    """Django would close the connection of the test's transaction around each request."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture(scope="module")
def status_counts():
    counts = Counter()
    yield counts
    print(f"\n{counts.total()} requests, by status: {dict(sorted(counts.items()))}")


@strategies.composite
def generate_case(draw, operation_id, arguments):
    """Mix generated values with valid `arguments`, so that requests get past 400 and 404."""
    operation = schema.find_operation_by_id(operation_id)
    has_input = arguments.body or OPERATIONS[operation_id].query_names
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    case = draw(strategies.one_of(map(operation.as_strategy, modes)))
    path_parameters, query, body = case.path_parameters, case.query, case.body
    if arguments.path and draw(strategies.integers(0, 9)) < 9:
        path_parameters = convert_to_json(arguments.path)
    if "cursor" in OPERATIONS[operation_id].query_names and draw(strategies.booleans()):
        query = {**query, "cursor": draw(strategies.sampled_from(TAMPERED_CURSORS))}
    if case.media_type == "application/json" and isinstance(body, dict):
        body = draw(mix_bodies(convert_to_json(arguments.body), body))
    if operation_id == "uploadPhoto" and draw(strategies.booleans()):
        body = {"file": draw(corrupt_file(arguments.body["file"]))}
    return operation.Case(
        path_parameters=path_parameters, query=query, body=body, media_type=case.media_type
    )


@strategies.composite
def corrupt_file(draw, content):
    offset = draw(strategies.integers(0, len(content)))
    replacement = draw(strategies.binary(max_size=4))
    return content[:offset] + replacement + content[offset + len(replacement) :]


@strategies.composite
def mix_bodies(draw, valid_body, generated_body):
    names = strategies.sampled_from(sorted(valid_body | generated_body))
    generated_names = draw(strategies.sets(names, max_size=3))
    body = {name: value for name, value in valid_body.items() if name not in generated_names}
    body |= {name: value for name, value in generated_body.items() if name in generated_names}
    if (paths := list_leaf_paths(body)) and draw(strategies.booleans()):
        path = draw(strategies.sampled_from(paths))
        return replace_leaf(body, path, draw(strategies.sampled_from(EDGE_VALUES)))
    return body


def convert_to_json(value):
    return json.loads(json.dumps(value, default=str))


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_response_conforms_to_the_schema(operation_id, user, valid_arguments, status_counts):
    application = WSGIHandler()
    headers = {"Authorization": f"Bearer {start_session(user).access_token}"}

    @hypothesis.settings(
        max_examples=EXAMPLES_PER_OPERATION, suppress_health_check=list(hypothesis.HealthCheck)
    )
    @hypothesis.given(generate_case(operation_id, valid_arguments[operation_id]))
    def check_case(case):
        with roll_back_changes():
            response = case.call(app=application, headers=headers)
        status_counts[response.status_code] += 1
        case.validate_response(response, checks=CHECKS)

    check_case()


def test_schema_generation_has_no_warnings(tmp_path):
    call_command("spectacular", "--validate", "--fail-on-warn", "--file", tmp_path / "openapi.yaml")
