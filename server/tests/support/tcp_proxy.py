"""A loopback proxy in front of PostgreSQL, with which a test takes the database away."""

import asyncio
from contextlib import contextmanager, suppress

from anyio.from_thread import start_blocking_portal

from kufe_server.migration import connect_database

LOOPBACK_HOST = "127.0.0.1"


class TcpProxy:
    def __init__(self, portal, target_host, target_port):
        self._portal = portal
        self._target_host = target_host
        self._target_port = target_port
        self._writers = set()
        self._is_available = True
        self._server = portal.call(asyncio.start_server, self._serve_client, LOOPBACK_HOST, 0)
        self.port = self._server.sockets[0].getsockname()[1]

    def start_outage(self):
        """Reset all open connections, and every new one."""
        self._is_available = False
        self._portal.call(self._abort_connections)

    def end_outage(self):
        self._is_available = True

    def close(self):
        self.start_outage()
        self._portal.call(self._server.close)

    def _abort_connections(self):
        while self._writers:
            self._writers.pop().transport.abort()

    async def _serve_client(self, client_reader, client_writer):
        if not self._is_available:
            client_writer.transport.abort()
            return
        self._writers.add(client_writer)
        target_reader, target_writer = await self._connect_target()
        await asyncio.gather(
            _copy_stream(client_reader, target_writer), _copy_stream(target_reader, client_writer)
        )

    async def _connect_target(self):
        if self._target_host.startswith("/"):
            socket_path = f"{self._target_host}/.s.PGSQL.{self._target_port}"
            return await asyncio.open_unix_connection(socket_path)
        return await asyncio.open_connection(self._target_host, self._target_port)


async def _copy_stream(reader, writer):
    # A reset connection is the fault that the proxy exists to cause.
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
            await writer.drain()
    writer.close()


@contextmanager
def proxy_database(url):
    """Yield the proxy and the database's address through it."""
    with connect_database(url) as connection:
        info = connection.connection.driver_connection.info
        target = (info.host, info.port)
    with start_blocking_portal() as portal:
        proxy = TcpProxy(portal, *target)
        yield proxy, url.difference_update_query(["host"]).set(host=LOOPBACK_HOST, port=proxy.port)
        proxy.close()
