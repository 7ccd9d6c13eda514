"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, text

from kufe_server.config import Settings
from kufe_server.importer.publishing import RegionContent, publish_region
from kufe_server.migration import MAINTENANCE_DATABASE, connect_database, migrate_database

# DROP DATABASE WITH (FORCE) is denied to an ordinary role while an autovacuum worker is connected.
TERMINATE_SESSIONS_QUERY = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = :name AND usename = current_user"
)


@contextmanager
def reserve_database_url() -> Iterator[URL]:
    """Yield the address of a database that does not exist yet, and drop it afterwards."""
    url = Settings().sqlalchemy_url.set(database=f"kufe_test_{secrets.token_hex(6)}")
    try:
        yield url
    finally:
        with connect_database(url.set(database=MAINTENANCE_DATABASE)) as connection:
            connection.execution_options(isolation_level="AUTOCOMMIT")
            connection.execute(TERMINATE_SESSIONS_QUERY, {"name": url.database})
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {url.database}")


@contextmanager
def create_temporary_database() -> Iterator[URL]:
    with reserve_database_url() as url:
        migrate_database(url)
        yield url


def format_database_url(url: URL) -> str:
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


def publish_content(url: URL, content: RegionContent) -> str:
    return asyncio.run(publish_region(url, content))
