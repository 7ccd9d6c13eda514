"""The ASGI entry point: `uvicorn kufe_server.main:app`."""

from kufe_server.application import create_application
from kufe_server.config import Settings

app = create_application(Settings())
