"""Engines and sessions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Self

import psycopg
from sqlalchemy import URL, exc
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

# The app abandons a request after 10 s, so an outage has to be reported before that.
CONNECTION_OPTIONS = {"connect_timeout": 3, "tcp_user_timeout": 5000}
POOL_TIMEOUT_S = 5
POOL_SIZE = 10

DATABASE_ERRORS = (exc.DBAPIError, exc.TimeoutError, psycopg.OperationalError)


class Database:
    """A connection pool that hands out sessions at three isolation levels."""

    def __init__(self, url: URL) -> None:
        self._engine = create_async_engine(
            url,
            connect_args=CONNECTION_OPTIONS,
            isolation_level="AUTOCOMMIT",
            pool_pre_ping=True,
            pool_size=POOL_SIZE,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_S,
        )

    def open_session(self) -> AsyncSession:
        """Open a session for a single statement, which needs no BEGIN or ROLLBACK round trip."""
        return AsyncSession(self._engine)

    def open_snapshot(self) -> AsyncSession:
        """Open a session whose statements all see the same import."""
        return AsyncSession(self._engine.execution_options(isolation_level="REPEATABLE READ"))

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Open a session that commits on success and rolls back on an exception."""
        engine = self._engine.execution_options(isolation_level="READ COMMITTED")
        async with AsyncSession(engine) as session, session.begin():
            yield session

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *_exception: object) -> None:
        await self._engine.dispose()
