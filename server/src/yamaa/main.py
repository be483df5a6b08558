"""Production entry of the API: `uvicorn yamaa.main:app`."""

from yamaa.app import create_app
from yamaa.core.settings import Settings
from yamaa.production import create_production_adapters

app = create_app(Settings(), create_production_adapters())
