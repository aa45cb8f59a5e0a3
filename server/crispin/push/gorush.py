"""Client of the operator's Gorush gateway. docs/alerts.md lists the settings that it requires."""

import json
from functools import cache
from typing import Any

import httpx
from django.conf import settings
from django.utils import timezone

from crispin.push.models import Platform
from crispin.push.sender import DeadTokenError, DeliveryOptions, PushUnavailableError

TIMEOUT_SECONDS = 10
IOS_PLATFORM_CODE = 1
ANDROID_PLATFORM_CODE = 2

# Gorush reports no error codes: it forwards the `reason` of APNs and the message of FCM.
DEAD_TOKEN_PHRASES = (
    "unregistered",
    "expiredtoken",
    "notregistered",
    "requested entity was not found",
    "not a valid fcm registration token",
)


class GorushSender:
    def __init__(self) -> None:
        self._client = _get_client(settings.PUSH_GATEWAY_URL, settings.PUSH_GATEWAY_TOKEN)

    def send(
        self,
        token: str,
        title: str,
        body: str,
        *,
        platform: str,
        data: dict[str, Any],
        options: DeliveryOptions,
    ) -> None:
        build_fields = _build_ios_fields if platform == Platform.IOS else _build_android_fields
        fields = build_fields(title, body, data, options)
        notification = {"tokens": [token], "priority": "high", **fields}
        failure = _post_notification(self._client, notification)
        if failure is None:
            return
        # A transport error quotes the APNs URL, which ends in the token.
        reason = failure.replace(token, "<token>")
        if any(phrase in reason.lower() for phrase in DEAD_TOKEN_PHRASES):
            raise DeadTokenError(reason)
        raise PushUnavailableError(f"Gorush could not send to {platform}: {reason}")


def _build_ios_fields(
    title: str, body: str, data: dict[str, Any], options: DeliveryOptions
) -> dict[str, Any]:
    return {
        "platform": IOS_PLATFORM_CODE,
        "topic": settings.PUSH_IOS_BUNDLE_ID,
        "push_type": "alert",
        "title": title,
        "message": body,
        "sound": "default",
        "thread-id": options.channel,
        "collapse_id": options.collapse_id,
        "expiration": int(options.expires_at.timestamp()),
        # expo-notifications reads `content.data` from the top-level `body` of the APNs payload.
        "data": {"body": data},
    }


def _build_android_fields(
    title: str, body: str, data: dict[str, Any], options: DeliveryOptions
) -> dict[str, Any]:
    """Build a data-only message, which expo-notifications displays itself.

    A top-level `title`, `message` or `sound` would make Gorush add an FCM `notification`.
    """
    lifetime_seconds = max(0, int((options.expires_at - timezone.now()).total_seconds()))
    return {
        "platform": ANDROID_PLATFORM_CODE,
        "android": {"ttl": f"{lifetime_seconds}s"},
        "data": {
            "title": title,
            "message": body,
            "body": json.dumps(data),
            "channelId": options.channel,
            "tag": options.collapse_id,
        },
    }


def _post_notification(client: httpx.Client, notification: dict[str, Any]) -> str | None:
    """Return the gateway's reason for not sending `notification`, or None if it was sent."""
    try:
        response = client.post(
            "/api/push", json={"notifications": [notification]}, timeout=TIMEOUT_SECONDS
        )
        result = response.raise_for_status().json()
        if result["counts"] == 0:
            return "the platform is disabled in the gateway's configuration"
        return next((log["error"] for log in result["logs"] if log["type"] == "failed-push"), None)
    except httpx.HTTPStatusError as error:
        return f"the gateway returned status {error.response.status_code}"
    except httpx.HTTPError as error:
        return f"the request failed with {type(error).__name__}"
    except (ValueError, KeyError, TypeError):
        return "the response is not a Gorush result"


@cache
def _get_client(url: str, access_token: str) -> httpx.Client:
    headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
    return httpx.Client(base_url=url, headers=headers)
