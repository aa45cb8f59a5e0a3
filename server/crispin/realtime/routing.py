from typing import Any

from django.urls import path

from crispin.realtime.consumers import EventConsumer

websocket_urlpatterns: list[Any] = [path("events", EventConsumer.as_asgi())]  # type: ignore[arg-type]
