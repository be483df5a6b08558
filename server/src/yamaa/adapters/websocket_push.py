"""Push over the app's own WebSocket. NOTIFY reaches the API process that holds the socket."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from yamaa.adapters.push import PushNotification
from yamaa.core.schemas import ApiModel

PUSH_CHANNEL = "pushes"


class PushEnvelope(ApiModel):
    user_id: UUID
    notification: PushNotification


class WebSocketPushSender:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine

    async def register(self, token: str) -> None:
        """Do nothing: a socket is addressed by the user that it authenticated as."""

    async def send(self, user_id: UUID, notification: PushNotification) -> None:
        payload = PushEnvelope(user_id=user_id, notification=notification).model_dump_json()
        async with self._engine.begin() as connection:
            await connection.execute(select(func.pg_notify(PUSH_CHANNEL, payload)))
