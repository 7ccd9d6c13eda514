"""The ASGI entry point: `uvicorn kufe_server.main:app`."""

import gc

from kufe_server.application import create_application
from kufe_server.config import Settings

app = create_application(Settings())

# A full collection would traverse the objects of every imported module and stall all requests.
gc.freeze()
