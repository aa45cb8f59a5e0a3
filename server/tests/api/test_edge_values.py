from dataclasses import replace

import pytest

from tests.api.edge_values import (
    EXTREME_DATES,
    TAMPERED_CURSORS,
    UNSTORABLE_TEXTS,
    list_leaf_paths,
    replace_leaf,
)
from tests.api.operations import OPERATIONS, call_operation, roll_back_changes


def is_server_error(client, operation_id, arguments):
    with roll_back_changes():
        return call_operation(client, operation_id, arguments).status_code >= 500


@pytest.mark.parametrize("value", [*UNSTORABLE_TEXTS, *EXTREME_DATES], ids=ascii)
def test_edge_value_in_any_json_field_causes_no_server_error(client, valid_arguments, value):
    del valid_arguments["uploadPhoto"]

    failures = [
        (operation_id, path)
        for operation_id, arguments in valid_arguments.items()
        for path in list_leaf_paths(arguments.body)
        if is_server_error(
            client, operation_id, replace(arguments, body=replace_leaf(arguments.body, path, value))
        )
    ]

    assert failures == []


def test_tampered_cursor_causes_no_server_error(client, valid_arguments):
    failures = [
        (operation_id, cursor)
        for operation_id, operation in OPERATIONS.items()
        if "cursor" in operation.query_names
        for cursor in TAMPERED_CURSORS
        if is_server_error(
            client, operation_id, replace(valid_arguments[operation_id], query={"cursor": cursor})
        )
    ]

    assert failures == []
