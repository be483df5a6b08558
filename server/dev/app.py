from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.demo.seed import seed_demo_data
from dev.fakes import Fakes
from dev.routers import fixtures, gateway_page, panel
from yamaa.app import create_app
from yamaa.core.default_headers import SERVER_TIME_HEADER
from yamaa.core.settings import Settings
from yamaa.jobs import run_scheduler

PREVIEW_ORIGIN_PATTERN = r"http://(127\.0\.0\.1|localhost):\d+"


def create_dev_app(settings: Settings, *, with_demo_data: bool) -> FastAPI:
    @asynccontextmanager
    async def seed_and_run_jobs(app: FastAPI) -> AsyncIterator[None]:
        if with_demo_data:
            await seed_demo_data(app.state.context)
        async with run_scheduler(app.state.context):
            yield

    dev_router = APIRouter(prefix="/dev", lifespan=seed_and_run_jobs)
    for router in (panel.router, fixtures.router, gateway_page.router):
        dev_router.include_router(router)

    fakes = Fakes(settings)
    app = create_app(settings, fakes.build_adapters())
    app.state.fakes = fakes
    app.include_router(dev_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER],
    )
    return app
