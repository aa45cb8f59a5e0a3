import asyncio
import json
import logging
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from redis import RedisError
from rest_framework_simplejwt.tokens import AccessToken

from crispin.accounts.sessions import authenticate_access_token
from crispin.common.errors import UnauthorizedError
from crispin.realtime.events import get_household_group, get_user_group

logger = logging.getLogger(__name__)

NORMAL_CLOSURE_CODE = 1000
SUBPROTOCOL = "bearer"


class EventConsumer(AsyncWebsocketConsumer):
    """Sends `{"topic"}` events. The client offers the subprotocols `["bearer", accessToken]`,
    which keeps the token out of URLs and access logs.
    """

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        """Close after a token's lifetime or in an outage. The app reconnects and refetches."""
        try:
            async with asyncio.timeout(AccessToken.lifetime.total_seconds()):
                await super().__call__(*args, **kwargs)
        except TimeoutError:
            await self.close()
        except (OperationalError, RedisError) as error:
            logger.warning("Closing a socket: %s", error)
            await self.close()

    async def connect(self) -> None:
        access_token = next(
            (name for name in self.scope["subprotocols"] if name != SUBPROTOCOL), ""
        )
        try:
            session = await database_sync_to_async(authenticate_access_token)(access_token)
        except UnauthorizedError:
            await self.close()
            return
        # The base class leaves every group in `self.groups` on disconnect.
        self.groups = [
            get_user_group(session.user_id),
            get_household_group(session.user.household_id),
        ]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.accept(SUBPROTOCOL)

    async def send_topic(self, message: dict[str, str]) -> None:
        await self.send(json.dumps({"topic": message["topic"]}))

    async def close_socket(self, message: dict[str, str]) -> None:
        await self.close()
        # Stop now, because sending an event before the client confirms would raise an exception.
        await self.websocket_disconnect(
            {"type": "websocket.disconnect", "code": NORMAL_CLOSURE_CODE, "reason": None}
        )
