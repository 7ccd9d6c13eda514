"""Creation and migration of the database."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine, exc, text

from kufe_server.database import CONNECTION_OPTIONS

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
MAINTENANCE_DATABASE = "postgres"


def connect_database(url: URL) -> Connection:
    return create_engine(url, connect_args=CONNECTION_OPTIONS, poolclass=NullPool).connect()


def create_missing_database(url: URL) -> None:
    # A hosted role often has no access to the maintenance database, so that is the second try.
    try:
        connect_database(url).close()
    except exc.OperationalError:
        with connect_database(url.set(database=MAINTENANCE_DATABASE)) as connection:
            connection.execution_options(isolation_level="AUTOCOMMIT")
            query = text("SELECT 1 FROM pg_database WHERE datname = :name")
            if connection.scalar(query, {"name": url.database}):
                raise
            quoted_name = connection.dialect.identifier_preparer.quote(str(url.database))
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def migrate_database(url: URL) -> None:
    create_missing_database(url)
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"url": url}), "head")
