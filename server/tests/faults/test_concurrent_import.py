import subprocess
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text

from kufe_server.migration import connect_database
from tests.support.clients import ADMIN_EXECUTABLE, create_client, create_process_environment
from tests.support.databases import publish_content
from tests.support.records import create_content, create_run_record
from tests.support.region_files import write_region
from tests.support.waiting import wait_until

BLOCKED_WRITER_QUERY = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = 'tile'::regclass"
    " AND database = (SELECT oid FROM pg_database WHERE datname = current_database())"
)


@contextmanager
def block_tile_writes(url):
    """Suspend an import after it has replaced the runs. Yield a check for that state."""
    with connect_database(url) as connection, connection.begin():
        connection.execute(text("LOCK TABLE tile IN SHARE MODE"))
        yield lambda: connection.scalar(BLOCKED_WRITER_QUERY) > 0


def read_region(url):
    """Read through a new server, whose caches cannot hide the state of the database."""
    with create_client(url) as client:
        return [client.get(path).content for path in ("/catalog", "/peaks", "/tiles/1/1/0.pbf")]


def create_numbered_content(number):
    runs = [create_run_record(id=f"test-{index}", name=str(number)) for index in range(number)]
    return create_content(tileset_version=str(number), runs=runs)


def test_serves_the_previous_region_until_the_import_commits(database_url):
    previous_region = read_region(database_url)

    with ThreadPoolExecutor() as executor, block_tile_writes(database_url) as is_import_blocked:
        executor.submit(publish_content, database_url, create_numbered_content(2))
        wait_until(is_import_blocked)
        region_during_import = read_region(database_url)

    assert region_during_import == previous_region
    assert read_region(database_url)[2] == b"vector 2"


def test_keeps_the_region_when_the_import_is_killed_mid_transaction(database_url, tmp_path):
    previous_region = read_region(database_url)
    manifest_path = write_region(tmp_path)
    command = [ADMIN_EXECUTABLE, "import-region", manifest_path, "--data-directory", tmp_path]

    with (
        block_tile_writes(database_url) as is_import_blocked,
        subprocess.Popen(command, env=create_process_environment(database_url)) as process,
    ):
        try:
            wait_until(is_import_blocked)
        finally:
            process.kill()

    assert read_region(database_url) == previous_region


def test_never_mixes_two_imports_in_one_catalog(client, database_url):
    publish_content(database_url, create_numbered_content(1))
    catalogs = []

    with ThreadPoolExecutor(3) as executor:
        futures = [
            executor.submit(publish_content, database_url, create_numbered_content(number))
            for number in range(2, 20)
        ]
        while not catalogs or not all(future.done() for future in futures):
            catalogs.append(client.get("/catalog").json())

    assert [future.exception() for future in futures] == [None] * len(futures)
    for catalog in catalogs:
        number = catalog["region"]["tilesetVersion"]
        assert [run["name"] for run in catalog["runs"]] == [number] * int(number)
