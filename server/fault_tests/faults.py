"""Faults. Each affects only the processes of a Deployment, and leaves all of them running."""

from sqlalchemy import text

from fault_tests.deployment import APPLICATION_NAME

TERMINATE_CONNECTIONS = text("""
    SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = :application_name
""").bindparams(application_name=APPLICATION_NAME)


class FaultInjector:
    def __init__(self, deployment, bank, context):
        self._deployment = deployment
        self._bank = bank
        self._context = context

    def list_faults(self):
        return [
            self.kill_api_during_payment,
            self.kill_worker_during_refund,
            self.terminate_connections,
            self.terminate_connections_during_refund,
        ]

    async def kill_api_during_payment(self):
        oldest_api = next(iter(self._deployment.ports_by_api))
        async with self._bank.page_blocker.block_next_call():
            await self._deployment.kill_process(oldest_api)
        await self._deployment.start_api()

    async def kill_worker_during_refund(self):
        async with self._bank.refund_blocker.block_next_call():
            await self._deployment.kill_process(self._deployment.worker)
        await self._deployment.start_worker()

    async def terminate_connections(self):
        async with self._context.create_db_session() as db_session:
            assert await db_session.scalar(TERMINATE_CONNECTIONS) > 0

    async def terminate_connections_during_refund(self):
        async with self._bank.refund_blocker.block_next_call():
            await self.terminate_connections()
