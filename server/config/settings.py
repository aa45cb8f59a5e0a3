"""Production settings. docs/configuration.md describes each environment variable."""

import os
from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from botocore.config import Config

from config.openapi import SPECTACULAR_SETTINGS as SPECTACULAR_SETTINGS

env = environ.Env()

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", str(SERVER_DIRECTORY / "var")))

# Core

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", cast=str.strip)
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
AUTH_USER_MODEL = "accounts.User"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "crispin.accounts",
    "crispin.ads",
    "crispin.alerts",
    "crispin.catalog",
    "crispin.chat",
    "crispin.common",
    "crispin.history",
    "crispin.households",
    "crispin.inventory",
    "crispin.media",
    "crispin.memberships",
    "crispin.moderation",
    "crispin.privacy",
    "crispin.push",
    "crispin.realtime",
    "crispin.recipes",
    "crispin.scans",
    "crispin.sharing",
    "crispin.shopping",
    "crispin.sync",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "crispin.common.middleware.disable_caching",
]
# The API has no HTML and no cookies, so it needs no clickjacking or CSRF middleware.
SILENCED_SYSTEM_CHECKS = ["security.W002", "security.W003"]

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

# HTTPS. A reverse proxy terminates TLS and sets X-Forwarded-Proto.

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health/"]
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["crispin.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["crispin.common.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "crispin.common.schema.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "crispin.common.exception_handlers.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", 1),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

# PostgreSQL

DATABASES = {"default": env.db_url("DATABASE_URL") | {"ENGINE": "crispin.common.postgresql"}}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 2,
    "max_size": env.int("DATABASE_POOL_SIZE", 10),
    "timeout": 10,
    # The delay between attempts doubles. Giving up early lets the next request try again at once.
    "reconnect_timeout": 5,
}
# Applies only to `PreparedQuery`.
DATABASES["default"]["OPTIONS"]["prepare_threshold"] = 0

# Redis. REDIS_NAMESPACE prefixes every key, so several installations can share one server.

REDIS_URL = env.str("REDIS_URL")
REDIS_NAMESPACE = env.str("REDIS_NAMESPACE", "crispin")

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # `socket_timeout` must exceed the 5 s for which the layer blocks on a read.
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1, "socket_timeout": 10}],
            "prefix": f"{REDIS_NAMESPACE}:channels",
            # A socket is closed after this time.
            "group_expiry": int(SIMPLE_JWT["ACCESS_TOKEN_LIFETIME"].total_seconds()),
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_NAMESPACE}:celery:",
    # These bound how long publishing a task waits for an unavailable Redis.
    "socket_connect_timeout": 1,
    "socket_timeout": 2,
    # An acknowledgement that times out would occupy a worker's prefetch slot until its restart.
    # None is needed, because PostgreSQL records the unfinished jobs.
    "ack_emulation": False,
}
# One retry replaces a connection from before a restart of Redis.
CELERY_TASK_PUBLISH_RETRY_POLICY = {"interval_start": 0, "max_retries": 1}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_ROUTES = {"crispin.scans.tasks.process_scan": {"queue": "scans"}}
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_CANCEL_LONG_RUNNING_TASKS_ON_CONNECTION_LOSS = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# A scan worker's process loads its models before it reports that it is up.
CELERY_WORKER_PROC_ALIVE_TIMEOUT = 60

# Photo storage: an S3-compatible bucket if MEDIA_BUCKET is set, otherwise the local disk.

MEDIA_ROOT = DATA_DIRECTORY / "media"
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}
}
if bucket_name := env.str("MEDIA_BUCKET", ""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("MEDIA_ENDPOINT_URL", None),
            # The defaults are 60 s for each timeout and 5 attempts.
            "client_config": Config(
                connect_timeout=3,
                read_timeout=10,
                retries={"mode": "standard", "total_max_attempts": 2},
            ),
        },
    }

# Functions `(user, photo) -> bool`. `GET /media/:key` serves a photo if any returns True.
PHOTO_ACCESS_RULES = [
    "crispin.media.selectors.is_own_photo",
    "crispin.inventory.selectors.is_household_crop",
    "crispin.sharing.photo_access.is_visible_listing_photo",
    "crispin.ads.photo_access.is_banner_photo",
    "crispin.scans.photo_access.is_household_scan_photo",
    "crispin.moderation.photo_access.is_reported_photo",
]

# E-mail

EMAIL_HOST = env.str("EMAIL_HOST")
EMAIL_PORT = env.int("EMAIL_PORT", 587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", "")
# `env` would take a value that starts with "$" for the name of another variable.
EMAIL_HOST_PASSWORD = os.environ.get("EMAIL_HOST_PASSWORD", "")
EMAIL_USE_SSL = EMAIL_PORT == 465
EMAIL_USE_TLS = not EMAIL_USE_SSL
EMAIL_TIMEOUT = 8
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")

# Sign-in

PASSWORD_HASHERS = ["crispin.accounts.hashers.EmailCodeHasher"]
EMAIL_CODES_PER_ADDRESS_PER_HOUR = 5
EMAIL_CODES_PER_IP_PER_HOUR = 30
APPLE_CLIENT_ID = env.str("APPLE_CLIENT_ID", "")
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID") if APPLE_CLIENT_ID else ""
APPLE_KEY_ID = env.str("APPLE_KEY_ID") if APPLE_CLIENT_ID else ""
APPLE_PRIVATE_KEY = env.str("APPLE_PRIVATE_KEY", multiline=True) if APPLE_CLIENT_ID else ""
APPLE_AUTH_URL = "https://appleid.apple.com/auth"
GOOGLE_CLIENT_IDS = env.list("GOOGLE_CLIENT_IDS", cast=str.strip, default=[])
GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"
IDENTITY_KEY_LOADER = "crispin.accounts.identity_tokens.fetch_signing_key"
IDENTITY_KEY_REFETCH_SECONDS = 30

# Recognition and recipes

MODEL_SERVER_URL = env.str("MODEL_SERVER_URL", "")
MODEL_NAME = env.str("MODEL_NAME") if MODEL_SERVER_URL else ""
MODEL_SERVER_API_KEY = env.str("MODEL_SERVER_API_KEY", "")
MODEL_DIRECTORY = Path(env.str("MODEL_DIRECTORY", str(DATA_DIRECTORY / "models")))
OBJECT_LABELER_URL = env.str(
    "OBJECT_LABELER_URL",
    "https://raw.githubusercontent.com/googlesamples/mlkit/4441f8c75a55fc4ce80df189b153564653283302"
    "/android/vision-quickstart/app/src/main/assets/custom_models/object_labeler.tflite",
)

if MODEL_SERVER_URL:
    FOOD_RECOGNIZER = "crispin.scans.recognizers.model_server.ModelServerRecognizer"
    RECIPE_GENERATOR = "crispin.recipes.generators.model_server.ModelServerGenerator"
else:
    FOOD_RECOGNIZER = "crispin.scans.recognizers.built_in.BuiltInRecognizer"
    RECIPE_GENERATOR = "crispin.recipes.generators.library.LibraryGenerator"

# Push. Without a gateway, phones schedule their own reminders.

PUSH_GATEWAY_URL = env.str("PUSH_GATEWAY_URL", "")
PUSH_GATEWAY_TOKEN = env.str("PUSH_GATEWAY_TOKEN", "")
PUSH_PLATFORMS = env.list("PUSH_PLATFORMS", cast=str.strip, default=["ios", "android"])
PUSH_IOS_BUNDLE_ID = env.str("PUSH_IOS_BUNDLE_ID") if PUSH_GATEWAY_URL else ""
PUSH_SENDER = "crispin.push.gorush.GorushSender" if PUSH_GATEWAY_URL else None

# Logging

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "crispin.common.logs.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    # At DEBUG, libraries log task arguments and request headers.
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": "default", "level": "INFO"}
    },
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", "WARNING")},
    "loggers": {"django": {"level": "NOTSET"}, "psycopg": {"level": "WARNING"}},
}
