"""API and worker processes, and the load balancer in front of them."""

import asyncio
import itertools
import json
import os
import sys
import sysconfig
from contextlib import suppress
from http import HTTPStatus
from pathlib import Path

import httpx

from fault_tests.polling import TIMEOUT_SECONDS, iterate_attempts
from tests.support.servers import reserve_closed_port

COMMAND_PATH = Path(sysconfig.get_path("scripts")) / "yamaa"
APPLICATION_NAME = "yamaa-fault-test"


class Deployment:
    def __init__(self, variables, working_directory):
        libpq_variables = {name: os.environ[name] for name in os.environ if name.startswith("PG")}
        self._environment = libpq_variables | variables | {"PGAPPNAME": APPLICATION_NAME}
        self._log_path = working_directory / "processes.log"
        self._processes = []
        self.worker = None
        self.ports_by_api = {}
        self.load_balancer = LoadBalancer(self.ports_by_api)

    async def start_api(self):
        """Start an API process, and add it to the load balancer once it is ready."""
        with reserve_closed_port() as port:
            variables = {"API_PORT": str(port)}
        api = await self._start_process("serve", variables)
        async with httpx.AsyncClient(trust_env=False) as client:
            async for _ in iterate_attempts("API readiness"):
                assert api.returncode is None, self._log_path.read_text()
                with suppress(httpx.HTTPError):
                    (await client.get(f"http://127.0.0.1:{port}/health/ready")).raise_for_status()
                    break
        self.ports_by_api[api] = port
        return api

    async def start_worker(self):
        self.worker = await self._start_process("worker", {})
        return self.worker

    async def kill_process(self, process):
        self.ports_by_api.pop(process, None)
        process.kill()
        await process.wait()

    async def kill_processes(self):
        for process in self._processes:
            if process.returncode is None:
                await self.kill_process(process)

    def list_log_messages(self, level):
        """Return what the processes have logged at level. Any line that is not JSON raises."""
        *complete_lines, _ = self._log_path.read_text().split("\n")
        entries = map(json.loads, complete_lines)
        return [entry["message"] for entry in entries if entry["level"] == level]

    async def _start_process(self, command, variables):
        with self._log_path.open("ab") as log_file:
            process = await asyncio.create_subprocess_exec(
                # `poetry -C server install` writes a shebang that is relative to server/.
                sys.executable,
                COMMAND_PATH,
                command,
                cwd=self._log_path.parent,
                env=self._environment | variables,
                stdout=log_file,
                stderr=log_file,
            )
        self._processes.append(process)
        return process


class LoadBalancer(httpx.AsyncHTTPTransport):
    """Alternates between the API processes, and repeats a request after a disconnect or a 503."""

    def __init__(self, ports_by_api):
        super().__init__()
        self._ports_by_api = ports_by_api
        self._request_indexes = itertools.count()

    def build_client(self, headers):
        return httpx.AsyncClient(
            transport=self, base_url="http://127.0.0.1", headers=headers, timeout=TIMEOUT_SECONDS
        )

    async def handle_async_request(self, request):
        async for _ in iterate_attempts(f"a response to {request.url.path}"):
            ports = list(self._ports_by_api.values())
            port = ports[next(self._request_indexes) % len(ports)]
            request.url = request.url.copy_with(port=port)
            with suppress(httpx.TransportError):
                response = await super().handle_async_request(request)
                await response.aread()
                if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                    break
        return response
