from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from yamaa.core.background import run_in_background
from yamaa.realtime.hub import Hub
from yamaa.realtime.schemas import AvailabilityMessage, SubscriptionMessage
from yamaa.realtime.subscriber import Subscriber

MAX_MESSAGE_BYTES = 4096
MAX_SUBSCRIPTION_COUNT = 200

router = APIRouter()
# OpenAPI cannot describe a WebSocket, so its messages are published in the webhooks section.
message_docs_router = APIRouter()


@message_docs_router.post("/live")
def describe_live_messages(message: SubscriptionMessage) -> AvailabilityMessage | None:
    """The WebSocket at `/live` receives the request body's messages and sends the response's."""


@router.websocket("/live")
async def serve_live_updates(websocket: WebSocket) -> None:
    hub: Hub = websocket.app.state.hub
    subscriber = Subscriber()
    await websocket.accept()
    try:
        async with run_in_background(send_updates(websocket, subscriber)):
            while (frame := await websocket.receive())["type"] == "websocket.receive":
                apply_message(hub, subscriber, parse_message(frame.get("text") or ""))
    finally:
        hub.remove_subscriptions(subscriber, subscriber.session_ids)


async def send_updates(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            message = await subscriber.wait_for_message()
            await websocket.send_text(message.model_dump_json())


def parse_message(text: str) -> SubscriptionMessage:
    if len(text.encode()) > MAX_MESSAGE_BYTES:
        raise WebSocketException(
            status.WS_1009_MESSAGE_TOO_BIG, f"message exceeds {MAX_MESSAGE_BYTES} bytes"
        )
    try:
        return SubscriptionMessage.model_validate_json(text)
    except ValidationError as error:
        raise WebSocketException(
            status.WS_1003_UNSUPPORTED_DATA, "message is not a SubscriptionMessage"
        ) from error


def apply_message(hub: Hub, subscriber: Subscriber, message: SubscriptionMessage) -> None:
    if message.type == "unsubscribe":
        hub.remove_subscriptions(subscriber, message.session_ids)
        return
    if len(subscriber.session_ids.union(message.session_ids)) > MAX_SUBSCRIPTION_COUNT:
        raise WebSocketException(
            status.WS_1008_POLICY_VIOLATION, f"more than {MAX_SUBSCRIPTION_COUNT} subscriptions"
        )
    hub.add_subscriptions(subscriber, message.session_ids)
