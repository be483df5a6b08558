"""Production entry of the API: `yamaa serve`."""

import gc
from ipaddress import ip_network
from typing import Annotated

import uvicorn
from fastapi import FastAPI
from pydantic import AfterValidator, Field, IPvAnyNetwork
from pydantic_settings import SettingsConfigDict

from yamaa.app import create_app
from yamaa.core.logs import LOGGING_CONFIG
from yamaa.core.settings import EnvironmentSettings, load_settings
from yamaa.live.router import MAX_MESSAGE_BYTES
from yamaa.production import ProductionSettings, create_production_adapters

# Longer than a gateway call, so that a payment attempt in progress gets its page.
SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than the usual 60 s of a proxy, which must be the side that closes an idle connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
GC_ALLOCATION_THRESHOLD = 10_000


def validate_proxy_network(network: IPvAnyNetwork) -> IPvAnyNetwork:
    if network.prefixlen == 0:
        raise ValueError("a network of all addresses lets any client set X-Forwarded-For")
    return network


class ServerSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="API_")

    host: str = Field(default="127.0.0.1", min_length=1)
    port: int = Field(default=8000, ge=1, le=65535)
    process_count: int = Field(default=1, ge=1)
    trusted_proxies: list[Annotated[IPvAnyNetwork, AfterValidator(validate_proxy_network)]] = Field(
        default=[ip_network("127.0.0.1"), ip_network("::1")]
    )


def configure_garbage_collector() -> None:
    """Exempt the imported modules from collection, and let most requests end between two runs."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_production_app() -> FastAPI:
    configure_garbage_collector()
    return create_app(load_settings(ProductionSettings), create_production_adapters())


def serve_app(factory_path: str) -> None:
    settings = load_settings(ServerSettings)
    uvicorn.run(
        factory_path,
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.process_count,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        server_header=False,
        ws_max_size=MAX_MESSAGE_BYTES,
        # Messages are small, and a compression context costs memory for each socket.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        log_config=LOGGING_CONFIG,
        access_log=False,
    )


def run_server() -> None:
    # Refuse invalid settings here, before Uvicorn starts child processes that would each fail.
    load_settings(ProductionSettings)
    create_production_adapters()
    serve_app("yamaa.main:create_production_app")
