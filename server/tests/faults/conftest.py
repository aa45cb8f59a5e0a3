"""One private installation for all fault tests: PostgreSQL, Redis, an API process and a worker."""

import os
import tempfile
from pathlib import Path

import pytest

from tests.faults.accounts import Account
from tests.faults.services import (
    S3_CREDENTIALS,
    Api,
    Postgres,
    Redis,
    SeaweedFs,
    Worker,
    run_management_command,
)


@pytest.fixture(scope="package")
def directory():
    # Only their owner can enter pytest's directories, and PostgreSQL may run as another user.
    with tempfile.TemporaryDirectory(prefix="crispin-") as path:
        yield Path(path)


@pytest.fixture(scope="package")
def postgres(directory):
    with Postgres(directory) as service:
        yield service


@pytest.fixture(scope="package")
def redis(directory):
    with Redis(directory) as service:
        yield service


@pytest.fixture(scope="package")
def storage_variables(directory):
    """Photos go to a bucket if SEAWEEDFS_PATH names `weed`, otherwise to a shared directory."""
    if executable_path := os.environ.get("SEAWEEDFS_PATH"):
        with SeaweedFs(directory, executable_path) as service:
            service.create_bucket("photos")
            yield {"MEDIA_BUCKET": "photos", "MEDIA_ENDPOINT_URL": service.url}
    else:
        yield {}


@pytest.fixture(scope="package")
def environment(directory, postgres, redis, storage_variables):
    variables = {
        **os.environ,
        **S3_CREDENTIALS,
        **storage_variables,
        "AWS_EC2_METADATA_DISABLED": "true",
        "DATA_DIRECTORY": str(directory),
        "DATABASE_URL": postgres.url,
        "DJANGO_SETTINGS_MODULE": "tests.faults.settings",
        "FAKE_MODELS": "1",
        "INSTANCE_NAME": "dev",
        "LOG_LEVEL": "DEBUG",
        "OBJECT_LABELER_URL": "",
        "PYTHONUNBUFFERED": "1",
        "REDIS_URL": redis.url,
    }
    run_management_command(variables, "migrate")
    return variables


@pytest.fixture(scope="package")
def api(directory, environment):
    with Api(directory, env=environment) as service:
        yield service


@pytest.fixture(scope="package")
def worker(directory, environment):
    with Worker(directory, env=environment) as service:
        yield service


@pytest.fixture
def account(api):
    return Account(api)
