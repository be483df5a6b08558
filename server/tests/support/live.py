import asyncio
import json

RECEIVE_TIMEOUT_SECONDS = 10


def build_message(session_ids, message_type="subscribe"):
    return json.dumps({"type": message_type, "sessionIds": session_ids}, default=str)


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))
