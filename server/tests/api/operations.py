"""The operations of openapi.json."""

import json
from contextlib import contextmanager
from typing import NamedTuple

from django.conf import settings
from django.core.files.base import ContentFile
from django.db import connection, transaction
from django.test import TestCase

OPENAPI_PATH = settings.SERVER_DIRECTORY / "openapi.json"


class Operation(NamedTuple):
    method: str
    path: str
    query_names: list[str]


OPERATIONS = {
    definition["operationId"]: Operation(
        method,
        path,
        [item["name"] for item in definition.get("parameters", []) if item["in"] == "query"],
    )
    for path, definitions in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method, definition in definitions.items()
}


def call_operation(client, operation_id, arguments):
    operation = OPERATIONS[operation_id]
    path = operation.path.format(**arguments.path)
    if operation_id == "uploadPhoto":
        file = ContentFile(arguments.body["file"], "photo.jpg")
        return client.post(path, {"file": file}, format="multipart")
    body = json.dumps(arguments.body, default=str) if arguments.body else ""
    return client.generic(
        operation.method, path, body, "application/json", query_params=arguments.query
    )


@contextmanager
def roll_back_changes():
    """Run the callbacks and deferred constraints of a commit, then restore the database."""
    with transaction.atomic():
        with TestCase.captureOnCommitCallbacks(execute=True):
            yield
        connection.check_constraints()
        transaction.set_rollback(True)
