"""Development settings: the production settings with local defaults and stand-ins."""

import os

# Tests and benchmarks set INSTANCE_NAME to get their own database, Redis keys and photos.
INSTANCE_NAME = os.environ.get("INSTANCE_NAME", "dev")

os.environ.setdefault("SECRET_KEY", "development-only-secret-key-0123456789abcdef")
os.environ.setdefault("ALLOWED_HOSTS", "*")  # A phone connects by the computer's LAN address.
os.environ.setdefault("DATABASE_URL", "postgres://localhost:5432/crispin")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ["REDIS_NAMESPACE"] = f"crispin_{INSTANCE_NAME}"
os.environ.setdefault("EMAIL_HOST", "localhost")
os.environ.setdefault("EMAIL_FROM", "Crispin <crispin@example.com>")
os.environ.setdefault("PROXY_COUNT", "0")

from config.settings import *
from config.settings import DATA_DIRECTORY, DATABASES, INSTALLED_APPS, MIDDLEWARE, env

INSTALLED_APPS = ["daphne", *INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"
SECURE_SSL_REDIRECT = False

MEDIA_ROOT = DATA_DIRECTORY / "media" / INSTANCE_NAME
if INSTANCE_NAME != "dev":
    DATABASES["default"]["NAME"] += f"_{INSTANCE_NAME}"

# The browser preview is served from another port than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]

EMAIL_BACKEND = "dev.fakes.email.RecordingEmailBackend"
EMAIL_CODES_PER_IP_PER_HOUR = 1000
IDENTITY_KEY_LOADER = "dev.fakes.identity.get_signing_key"
APPLE_CLIENT_ID = "development-apple-client"
GOOGLE_CLIENT_IDS = ["development-google-client"]
PUSH_SENDER = "dev.fakes.push.RecordingPushSender"

if env.bool("FAKE_MODELS", False):
    FOOD_RECOGNIZER = "dev.fakes.recognizer.FixedRecognizer"
    RECIPE_GENERATOR = "dev.fakes.recipes.FixedGenerator"
