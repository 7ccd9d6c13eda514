import json
from io import StringIO

import pytest
from alembic import command
from alembic.config import Config
from typer.testing import CliRunner

from kufe_server import cli
from kufe_server.migration import ALEMBIC_CONFIG_PATH, create_missing_database
from tests.support.clients import run_admin_command
from tests.support.databases import publish_content, reserve_database_url
from tests.support.records import create_content
from tests.support.tcp_proxy import proxy_database

SERLES = {"id": "serles", "name": "Serles", "lat": 47.124, "lon": 11.381, "altM": 2717}


def export_peaks(url, path, bundled_peaks):
    path.write_text(json.dumps(bundled_peaks))
    run_admin_command(url, "export-peaks", path)
    return json.loads(path.read_bytes())


def test_migrate_creates_a_missing_database():
    with reserve_database_url() as url:
        run_admin_command(url, "migrate")
        result = run_admin_command(url, "show-region")

    assert (result.exit_code, result.stdout) == (0, "")


def test_migrations_match_the_models(migrated_database_url):
    output = StringIO()

    command.check(
        Config(ALEMBIC_CONFIG_PATH, stdout=output, attributes={"url": migrated_database_url})
    )

    assert "No new upgrade operations detected" in output.getvalue()


def test_show_region_prints_the_id(database_url):
    assert run_admin_command(database_url, "show-region").stdout == "test\n"


def test_asks_for_the_migration_when_the_database_is_missing():
    with reserve_database_url() as url:
        result = run_admin_command(url, "show-region")

    assert result.stderr.endswith("run kufe-admin migrate.\n")


def test_asks_for_the_migration_when_tables_are_missing():
    with reserve_database_url() as url:
        create_missing_database(url)
        result = run_admin_command(url, "show-region")

    assert result.stderr.endswith("run kufe-admin migrate.\n")


@pytest.mark.parametrize("command_name", ["migrate", "show-region"])
def test_reports_an_unreachable_database_in_one_line(database_url, command_name):
    with proxy_database(database_url) as (proxy, url):
        proxy.start_outage()
        result = run_admin_command(url.set(password="hunter2"), command_name)

    assert (result.exit_code, result.stderr.count("\n")) == (1, 1)
    assert "start PostgreSQL or set DATABASE_URL" in result.stderr
    assert "hunter2" not in result.stderr


@pytest.mark.parametrize("address", ["localhost", "mysql://host/kufe", "postgresql://host"])
def test_names_an_invalid_database_url(address):
    result = CliRunner().invoke(cli.app, ["migrate"], env={"DATABASE_URL": address})

    assert result.stderr.startswith("DATABASE_URL is invalid")


def test_export_peaks_appends_a_peak_that_only_shares_a_name(database_url, tmp_path):
    namesake = SERLES | {"id": "namesake", "lon": 10.0}

    assert export_peaks(database_url, tmp_path / "peaks.json", [namesake]) == [namesake, SERLES]


@pytest.mark.parametrize(
    "difference", [{}, {"name": "Waldrastspitze", "lat": 47.1245}, {"lat": 47.128}]
)
def test_export_peaks_adds_no_duplicate(database_url, tmp_path, difference):
    bundled_peaks = [SERLES | difference]

    assert export_peaks(database_url, tmp_path / "peaks.json", bundled_peaks) == bundled_peaks


def test_export_peaks_never_bundles_invented_peaks(database_url, tmp_path):
    publish_content(database_url, create_content(is_sample=True))

    assert export_peaks(database_url, tmp_path / "peaks.json", []) == []


def test_export_peaks_leaves_another_json_file_untouched(database_url, tmp_path):
    document = {"name": "kufe"}

    assert export_peaks(database_url, tmp_path / "package.json", document) == document
