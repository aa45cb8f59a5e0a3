"""Starts local server processes for benchmarks and tests."""

import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager

from django.conf import settings

LOOPBACK_ADDRESS = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_seconds} s.")
        time.sleep(0.1)


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen(
        command, cwd=settings.SERVER_DIRECTORY, env=environment, stdout=subprocess.DEVNULL
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def build_daphne_command(port: int) -> list[str]:
    arguments = ["--bind", LOOPBACK_ADDRESS, "--port", str(port), "--verbosity", "0"]
    return [sys.executable, "-m", "daphne", *arguments, "config.asgi:application"]


@contextmanager
def run_api_server(environment: Mapping[str, str] | None = None) -> Iterator[str]:
    """Run Daphne on a free loopback port and yield its URL."""
    port = find_free_port()
    with run_process(build_daphne_command(port), environment):
        wait_until(lambda: is_port_open(port))
        yield f"http://{LOOPBACK_ADDRESS}:{port}"
