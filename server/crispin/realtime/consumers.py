import asyncio

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework_simplejwt.tokens import AccessToken

from crispin.accounts.sessions import authenticate_access_token
from crispin.common.errors import UnauthorizedError
from crispin.realtime.events import get_household_group, get_user_group

SUBPROTOCOL = "bearer"


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Sends `{"topic"}` events. The client offers the subprotocols `["bearer", accessToken]`,
    which keeps the token out of URLs and access logs.
    """

    expiry_task: asyncio.Task[None] | None = None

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
        self.expiry_task = asyncio.create_task(self.close_after_token_lifetime())

    async def disconnect(self, code: int) -> None:
        if self.expiry_task:
            self.expiry_task.cancel()

    async def send_topic(self, message: dict[str, str]) -> None:
        await self.send_json({"topic": message["topic"]})

    async def close_socket(self, message: dict[str, str]) -> None:
        await self.close()

    async def close_after_token_lifetime(self) -> None:
        await asyncio.sleep(AccessToken.lifetime.total_seconds())
        await self.close()
