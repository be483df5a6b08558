import asyncio

from fault_tests.polling import iterate_attempts, wait_until
from fault_tests.traffic import Scenario
from tests.support.requests import post_booking, post_payment, read_json
from yamaa.models.payments import Refund, RefundStatus


async def wait_for_closed_port(port):
    async for _ in iterate_attempts(f"port {port} to close"):
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", port)
        except ConnectionError:
            return
        writer.close()


async def test_worker_finishes_refund_in_progress(
    deployment, traffic, bank, create_session, get_row
):
    await deployment.start_api()
    await traffic.make_purchase(await create_session(), Scenario(cancels_ticket=True))
    worker = await deployment.start_worker()

    async with bank.refund_blocker.block_next_call():
        worker.terminate()
        await wait_until(
            "shutdown", lambda: "Worker is stopping" in deployment.list_log_messages("INFO")
        )

    assert await worker.wait() == 0
    assert (await get_row(Refund)).status is RefundStatus.SUCCEEDED
    assert deployment.list_log_messages("ERROR") == []


async def test_api_finishes_request_in_progress(deployment, bank, create_buyer, create_session):
    api = await deployment.start_api()
    client = await create_buyer()
    booking = read_json(await post_booking(client, await create_session()))
    payment_request = asyncio.create_task(post_payment(client, booking["id"]))

    async with bank.page_blocker.block_next_call():
        api.terminate()
        await wait_for_closed_port(deployment.ports_by_api[api])
    await api.wait()

    assert read_json(await payment_request)["pageUrl"] is not None
    assert deployment.list_log_messages("ERROR") == []
