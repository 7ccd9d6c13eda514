"""A real uvicorn process on a free loopback port."""

import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx2

from tests.support.clients import create_process_environment

STARTUP_TIMEOUT_S = 120


@contextmanager
def serve_application(import_path, database_url):
    """Yield the base URL once the application answers."""
    # The socket listens before uvicorn starts, so the first request waits for it.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = ["--fd", str(listener.fileno()), "--no-access-log", "--log-level", "warning"]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", import_path, *options],
            env=create_process_environment(database_url),
            pass_fds=[listener.fileno()],
        )
    try:
        httpx2.get(f"{base_url}/openapi.json", timeout=STARTUP_TIMEOUT_S, trust_env=False)
        yield base_url
    finally:
        process.kill()
        process.wait()
