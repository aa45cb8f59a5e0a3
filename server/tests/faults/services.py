"""Processes that a test can stop and start again. Each listens on a free loopback port."""

import os
import shutil
import signal
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import boto3
import psycopg
from django.conf import settings

from dev.processes import (
    LOOPBACK_ADDRESS,
    build_daphne_command,
    find_free_port,
    is_port_open,
    wait_until,
)

START_TIMEOUT_SECONDS = 180
S3_CREDENTIALS = {"AWS_ACCESS_KEY_ID": "test", "AWS_SECRET_ACCESS_KEY": "test"}


class Service:
    stop_signal = signal.SIGKILL

    def __init__(self, directory, **popen_options):
        self.port = find_free_port()
        self.directory = directory
        self.log_path = directory / f"{type(self).__name__}-{self.port}.log"
        self.popen_options = {"cwd": settings.SERVER_DIRECTORY, **popen_options}

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()
        print(self.read_log())

    @property
    def url(self):
        return f"http://{LOOPBACK_ADDRESS}:{self.port}"

    def start(self):
        with self.log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                self.build_command(), stdout=log_file, stderr=log_file, **self.popen_options
            )
        try:
            wait_until(
                lambda: self.process.poll() is not None or self.is_ready(), START_TIMEOUT_SECONDS
            )
        except TimeoutError:
            self.stop()
        assert self.process.poll() is None, self.read_log()

    def stop(self):
        """End the process as a crash would."""
        self.process.send_signal(self.stop_signal)
        self.process.wait()

    @contextmanager
    def keep_stopped(self):
        self.stop()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def keep_suspended(self):
        """The process accepts connections but never answers."""
        self.process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.process.send_signal(signal.SIGCONT)

    def restart(self):
        self.stop()
        self.start()

    def is_ready(self):
        return is_port_open(self.port)

    def read_log(self):
        return self.log_path.read_text()


class Redis(Service):
    @property
    def url(self):
        return f"redis://{LOOPBACK_ADDRESS}:{self.port}"

    def build_command(self):
        address = ["--bind", LOOPBACK_ADDRESS, "--port", str(self.port)]
        return ["redis-server", *address, "--dir", self.directory, "--save", ""]


class Postgres(Service):
    # An immediate shutdown: it also ends the child processes, and the next start replays the WAL.
    stop_signal = signal.SIGQUIT

    def __init__(self, directory):
        # PostgreSQL refuses to run as root.
        user = "nobody" if os.geteuid() == 0 else None
        super().__init__(directory, cwd=directory, user=user, env={"LC_ALL": "C", "PGDATA": "data"})
        if user:
            shutil.chown(directory, user)
        options = ["--auth=trust", "--encoding=UTF8", "--no-sync", "--username=crispin"]
        subprocess.run(
            [find_postgres_program("initdb"), *options], check=True, **self.popen_options
        )

    @property
    def url(self):
        return f"postgres://crispin@{LOOPBACK_ADDRESS}:{self.port}/postgres"

    def build_command(self):
        address = ["-h", LOOPBACK_ADDRESS, "-p", str(self.port), "--unix-socket-directories="]
        return [find_postgres_program("postgres"), *address, "--fsync=off"]

    def is_ready(self):
        return psycopg.pq.PGconn.ping(self.url.encode()) == psycopg.pq.Ping.OK

    def execute(self, query, *parameters):
        """Return the number of selected or changed rows."""
        with psycopg.connect(self.url) as connection:
            return connection.execute(query, parameters).rowcount

    @contextmanager
    def hold_lock(self, lock_query):
        """Pause each process at its first query that needs the lock of `lock_query`."""
        with psycopg.connect(self.url) as connection:
            connection.execute(lock_query)
            yield

    def wait_for_blocked_query(self):
        wait_until(lambda: self.execute("SELECT FROM pg_locks WHERE NOT granted"))


class SeaweedFs(Service):
    """An S3-compatible server. It accepts the credentials that are in its environment."""

    def __init__(self, directory, executable_path):
        super().__init__(directory, cwd=directory, env=S3_CREDENTIALS)
        self.executable_path = executable_path

    def build_command(self):
        internal_ports = ["master.port", "volume.port", "filer.port"]
        internal_ports += [f"{name}.grpc" for name in [*internal_ports, "s3.port"]]
        return [
            self.executable_path,
            "server",
            f"-dir={self.directory}",
            f"-ip={LOOPBACK_ADDRESS}",
            "-filer.localSocket=filer.sock",
            "-master.telemetry=false",
            "-master.volumeSizeLimitMB=16",
            "-s3",
            "-s3.localSocket=s3.sock",
            f"-s3.port={self.port}",
            "-s3.port.iceberg=0",
            *(f"-{name}={find_free_port()}" for name in internal_ports),
        ]

    def create_bucket(self, bucket_name):
        client = boto3.client(
            "s3",
            endpoint_url=self.url,
            **{name.lower(): value for name, value in S3_CREDENTIALS.items()},
        )
        client.create_bucket(Bucket=bucket_name)


class Api(Service):
    def build_command(self):
        return build_daphne_command(self.port)


class Worker(Service):
    def build_command(self):
        return [
            sys.executable,
            "-m",
            "celery",
            "--app=config",
            "worker",
            "--concurrency=1",
            f"--hostname={self.port}",
            "--loglevel=INFO",
            "--pool=solo",
            "--queues=default,scans",
            "--without-mingle",
        ]

    def is_ready(self):
        return " ready." in self.read_log()


def run_management_command(environment, *arguments):
    command = [sys.executable, "manage.py", *arguments, "--skip-checks", "--verbosity=0"]
    subprocess.run(command, cwd=settings.SERVER_DIRECTORY, env=environment, check=True)


def find_postgres_program(name):
    # Debian keeps the server programs out of PATH.
    directories = [*os.get_exec_path(), *map(str, Path("/usr/lib/postgresql").glob("*/bin"))]
    path = shutil.which(name, path=os.pathsep.join(directories))
    assert path, f"{name} was not found. Add the bin directory of PostgreSQL to PATH."
    return path
