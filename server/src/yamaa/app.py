from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel
from sqlalchemy import exc
from starlette.types import Lifespan

from yamaa.account_deletion.page_router import router as deletion_page_router
from yamaa.account_deletion.router import router as deletion_router
from yamaa.adapters import Adapters
from yamaa.app_settings.router import router as app_settings_router
from yamaa.auth.dependencies import require_staff_user
from yamaa.auth.router import router as auth_router
from yamaa.bookings.router import router as bookings_router
from yamaa.calendar_files.router import router as calendar_router
from yamaa.catalog.router import router as catalog_router
from yamaa.catalog.staff_router import router as staff_catalog_router
from yamaa.check_ins.coach_router import router as coach_router
from yamaa.check_ins.staff_router import router as check_ins_router
from yamaa.checkout.router import router as checkout_router
from yamaa.checkout.waitlist_router import router as waitlist_joining_router
from yamaa.core import error_responses
from yamaa.core.default_headers import DefaultHeadersMiddleware
from yamaa.core.errors import ApiError
from yamaa.core.request_log import RequestLogMiddleware
from yamaa.core.settings import Settings
from yamaa.customer_service.bookings_router import router as staff_bookings_router
from yamaa.customer_service.payments_router import router as staff_payments_router
from yamaa.downloads.links import InvalidLinkError
from yamaa.downloads.responses import handle_invalid_link
from yamaa.exports.router import file_router as export_files_router
from yamaa.exports.router import link_router as export_links_router
from yamaa.favourites.router import router as favourites_router
from yamaa.health.router import router as health_router
from yamaa.inbox.router import router as inbox_router
from yamaa.live.listener import open_hub
from yamaa.live.router import message_docs_router, serve_live_updates
from yamaa.media.files import MEDIA_PATH, MediaFiles
from yamaa.media.router import router as media_router
from yamaa.packages.router import router as packages_router
from yamaa.packages.staff_router import router as staff_packages_router
from yamaa.payments.router import router as payments_router
from yamaa.profiles.router import router as profiles_router
from yamaa.progress.router import router as progress_router
from yamaa.reports.router import router as reports_router
from yamaa.roles.router import router as roles_router
from yamaa.runtime import open_app_context
from yamaa.scheduling.publication_router import router as publication_router
from yamaa.scheduling.router import router as scheduling_router
from yamaa.sharing.covers import COVERS_DIRECTORY, COVERS_PATH
from yamaa.sharing.router import router as sharing_router
from yamaa.teams.router import router as teams_router
from yamaa.waitlist.router import router as waitlist_router

MAX_BODY_BYTES = 256 * 1024

ROUTERS = (
    health_router,
    auth_router,
    catalog_router,
    checkout_router,
    bookings_router,
    payments_router,
    staff_payments_router,
    packages_router,
    favourites_router,
    inbox_router,
    progress_router,
    coach_router,
    teams_router,
    profiles_router,
    deletion_router,
    deletion_page_router,
    app_settings_router,
    waitlist_router,
    waitlist_joining_router,
    calendar_router,
    export_files_router,
    sharing_router,
)
STAFF_ROUTERS = (
    staff_catalog_router,
    publication_router,
    scheduling_router,
    media_router,
    roles_router,
    staff_packages_router,
    staff_bookings_router,
    check_ins_router,
    reports_router,
    export_links_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return an application with the routes alone, which is enough to describe them in OpenAPI."""
    api = FastAPI(
        title="Yamaa API",
        version=version("yamaa"),
        lifespan=lifespan,
        max_body_size=MAX_BODY_BYTES,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": error_responses.Refusal}},
        exception_handlers={
            ApiError: error_responses.handle_api_error,
            InvalidLinkError: handle_invalid_link,
            RequestValidationError: error_responses.handle_validation_error,
            exc.OperationalError: error_responses.handle_database_outage,
            exc.TimeoutError: error_responses.handle_database_outage,
        },
    )
    for router in ROUTERS:
        api.include_router(router)
    for router in STAFF_ROUTERS:
        api.include_router(router, prefix="/staff", dependencies=[Depends(require_staff_user)])
    api.webhooks.include_router(message_docs_router, responses=api.router.responses)
    # A plain Starlette route, because FastAPI keeps several KB of state for each open socket.
    api.router.add_websocket_route("/live", serve_live_updates)
    return api


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    @asynccontextmanager
    async def open_resources(app: FastAPI) -> AsyncIterator[None]:
        settings.media_directory.mkdir(parents=True, exist_ok=True)
        async with open_app_context(settings, adapters) as context, open_hub(context) as hub:
            app.state.context = context
            app.state.hub = hub
            yield

    app = create_api(open_resources)
    app.mount(MEDIA_PATH, MediaFiles(directory=settings.media_directory, check_dir=False))
    app.mount(COVERS_PATH, StaticFiles(directory=COVERS_DIRECTORY))
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(DefaultHeadersMiddleware, get_time=adapters.clock.get_time)
    app.add_middleware(RequestLogMiddleware)
    return app
