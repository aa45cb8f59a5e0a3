import runpy
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://localhost/crispin",
    "REDIS_URL": "redis://localhost",
    "EMAIL_HOST": "localhost",
    "EMAIL_FROM": "crispin@example.com",
}


def run_production_command(*arguments):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.SERVER_DIRECTORY,
        env=PRODUCTION_ENVIRONMENT,
        capture_output=True,
        text=True,
    )


def test_production_settings_pass_the_deployment_check():
    result = run_production_command("check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


def test_production_settings_redirect_http_to_https():
    script = (
        "from django.test import Client;"
        "print(Client().get('/me', headers={'Host': 'api.example.com'})['Location'])"
    )

    result = run_production_command("shell", "--no-imports", "--command", script)

    assert result.stdout.strip() == "https://api.example.com/me"


@pytest.mark.parametrize(
    ("name", "value", "expected_setting"),
    [
        ("PUSH_PLATFORMS", "ios, android", ["ios", "android"]),
        ("EMAIL_HOST_PASSWORD", "$ecret", "$ecret"),
    ],
)
def test_variable_is_parsed(monkeypatch, name, value, expected_setting):
    monkeypatch.setenv(name, value)

    production_settings = runpy.run_path(settings.SERVER_DIRECTORY / "config" / "settings.py")

    assert production_settings[name] == expected_setting
