from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from yamaa.auth.errors import UnauthenticatedError
from yamaa.auth.tokens import verify_session_token
from yamaa.core.background import run_in_background
from yamaa.dependencies import AppContext, get_app_context
from yamaa.live.hub import Hub
from yamaa.live.schemas import (
    AuthenticateMessage,
    ClientMessage,
    IncomingMessage,
    RosterSubscriptionMessage,
    ServerMessage,
    SubscriptionMessage,
)
from yamaa.live.subscriber import Subscriber
from yamaa.models.auth import AuthSession

MAX_MESSAGE_BYTES = 4096
MAX_SUBSCRIPTION_COUNT = 200

# OpenAPI cannot describe a WebSocket, so its messages are published in the webhooks section.
message_docs_router = APIRouter()


@message_docs_router.post("/live")
def describe_live_messages(message: ClientMessage) -> ServerMessage | None:
    """The WebSocket at `/live` receives the request body's messages and sends the response's."""


async def serve_live_updates(websocket: WebSocket) -> None:
    context = await get_app_context(websocket)
    hub: Hub = websocket.app.state.hub
    subscriber = Subscriber()
    await websocket.accept()
    try:
        async with run_in_background(send_messages(websocket, subscriber)):
            while (frame := await websocket.receive())["type"] == "websocket.receive":
                message = parse_message(frame.get("text") or "")
                if isinstance(message, AuthenticateMessage):
                    hub.set_identity(subscriber, await find_auth_session(context, message.token))
                else:
                    change_subscriptions(hub, subscriber, message)
    finally:
        hub.remove_subscriber(subscriber)


async def send_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            for message in await subscriber.wait_for_messages():
                await websocket.send_text(message.model_dump_json())


def parse_message(text: str) -> IncomingMessage:
    if len(text.encode()) > MAX_MESSAGE_BYTES:
        raise WebSocketException(
            status.WS_1009_MESSAGE_TOO_BIG, f"message exceeds {MAX_MESSAGE_BYTES} bytes"
        )
    try:
        return ClientMessage.model_validate_json(text).root
    except ValidationError as error:
        raise WebSocketException(
            status.WS_1003_UNSUPPORTED_DATA, "message is not a ClientMessage"
        ) from error


async def find_auth_session(context: AppContext, token: str | None) -> AuthSession | None:
    if token is None:
        return None
    async with context.create_db_session() as db_session:
        try:
            return await verify_session_token(
                db_session, context.settings.secret_key, token, context.adapters.clock.get_time()
            )
        except UnauthenticatedError:
            return None


def change_subscriptions(
    hub: Hub, subscriber: Subscriber, message: SubscriptionMessage | RosterSubscriptionMessage
) -> None:
    subscriptions = hub.availability if isinstance(message, SubscriptionMessage) else hub.rosters
    if message.type in ("unsubscribe", "unsubscribe_roster"):
        subscriptions.remove_subscriptions(subscriber, message.session_ids)
        return
    subscriptions.add_subscriptions(subscriber, message.session_ids)
    availability_count = len(hub.availability.get_session_ids(subscriber))
    roster_count = len(hub.rosters.get_session_ids(subscriber))
    if availability_count + roster_count > MAX_SUBSCRIPTION_COUNT:
        raise WebSocketException(
            status.WS_1008_POLICY_VIOLATION, f"more than {MAX_SUBSCRIPTION_COUNT} subscriptions"
        )
