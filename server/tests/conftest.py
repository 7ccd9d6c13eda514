import pytest
from sqlmodel import SQLModel

from kufe_server.migration import connect_database
from tests.support.clients import create_client
from tests.support.databases import create_temporary_database, publish_content
from tests.support.records import create_content


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def empty_database_url(migrated_database_url):
    with connect_database(migrated_database_url) as connection, connection.begin():
        for table in SQLModel.metadata.sorted_tables:
            connection.execute(table.delete())
    return migrated_database_url


@pytest.fixture
def database_url(empty_database_url):
    publish_content(empty_database_url, create_content())
    return empty_database_url


@pytest.fixture
def client(database_url):
    with create_client(database_url) as test_client:
        yield test_client
