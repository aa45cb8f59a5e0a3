"""Holds what the e-mail and push stand-ins record, in Redis so that every process shares it."""

import json
from datetime import timedelta
from functools import cache
from typing import Any, cast

import redis
from django.conf import settings

MESSAGE_LIFETIME = timedelta(hours=1)


def record_message(recipient: str, message: dict[str, Any]) -> None:
    key = _build_key(recipient)
    with _get_client().pipeline() as pipeline:
        pipeline.rpush(key, json.dumps(message))
        pipeline.expire(key, MESSAGE_LIFETIME)
        pipeline.execute()


def list_messages(recipient: str) -> list[dict[str, Any]]:
    """Return the messages for an e-mail address or a push token, oldest first."""
    encoded_messages = cast(list[bytes], _get_client().lrange(_build_key(recipient), 0, -1))
    return [json.loads(message) for message in encoded_messages]


def _build_key(recipient: str) -> str:
    return f"{settings.REDIS_NAMESPACE}:outbox:{recipient}"


@cache
def _get_client() -> redis.Redis:
    return redis.Redis.from_url(settings.REDIS_URL)
