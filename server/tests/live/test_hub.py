import asyncio
from uuid import UUID

from yamaa.live.listener import open_hub
from yamaa.live.subscriber import Subscriber

MAX_STATEMENT_PARAMETER_COUNT = 65_535


async def test_hub_serves_more_session_ids_than_statement_has_parameters(context, create_session):
    session = await create_session()
    unknown_ids = [UUID(int=index) for index in range(MAX_STATEMENT_PARAMETER_COUNT)]
    subscriber = Subscriber()

    async with open_hub(context) as hub:
        hub.availability.add_subscriptions(subscriber, [session.id, *unknown_ids])
        [message] = await asyncio.wait_for(subscriber.wait_for_messages(), timeout=10)

    assert [availability.id for availability in message.sessions] == [session.id]
