"""The `kufe-admin` command, which is the only writer of the database.

Commands import their heavy dependencies themselves, so that the others start quickly.
"""

import asyncio
import json
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession

from kufe_server.config import Settings
from kufe_server.database import DATABASE_ERRORS, Database
from kufe_server.importer.errors import RegionError
from kufe_server.repositories.catalog import NoRegionError, find_region, get_region, list_peaks

Result = TypeVar("Result")

app = typer.Typer(
    help="Administer the Kufe server. DATABASE_URL names the database.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


@app.command("migrate")
def migrate_schema() -> None:
    """Create the database if it is missing, and apply all migrations."""
    from kufe_server.migration import migrate_database

    with _report_errors() as settings:
        migrate_database(settings.sqlalchemy_url)


@app.command()
def show_region() -> None:
    """Print the id of the loaded region, or nothing if none is loaded."""
    with _report_errors() as settings:
        region = _run_query(settings, find_region)
    if region is not None:
        typer.echo(region.id)


@app.command("import-region")
def run_import(
    manifest: Annotated[Path, typer.Argument(help="The region's TOML manifest.")],
    data_directory: Annotated[Path, typer.Option(help="The directory of the data files.")],
) -> None:
    """Replace the loaded region in one transaction."""
    from kufe_server.importer.region_import import import_region
    from kufe_server.importer.report import format_report

    with _report_errors() as settings:
        # An unusable database is reported now, not after minutes of rendering.
        _run_query(settings, find_region)
        report = import_region(manifest, data_directory, settings.sqlalchemy_url)
    typer.echo(format_report(report))


@app.command()
def export_peaks(
    peaks_json: Annotated[Path, typer.Argument(help="The app's src/assets/peaks.json.")],
) -> None:
    """Add the loaded region's peaks to the list that the app bundles."""
    from kufe_server.peak_export import merge_peaks_into_file

    with _report_errors() as settings:
        if _run_query(settings, get_region).is_sample:
            _exit_with_error("The loaded region is sample data; import a real region first.")
        added_count = merge_peaks_into_file(peaks_json, _run_query(settings, list_peaks))
    typer.echo(f"Added {added_count} peaks to {peaks_json}.")


@app.command()
def export_openapi(path: Annotated[Path, typer.Argument(help="The file to write.")]) -> None:
    """Write the OpenAPI document. This needs no database."""
    from kufe_server.application import create_application

    with _report_errors() as settings:
        document = create_application(settings).openapi()
        path.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")


def _run_query(settings: Settings, query: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    async def run_in_session() -> Result:
        async with (
            Database(settings.sqlalchemy_url) as database,
            database.open_session() as session,
        ):
            return await query(session)

    return asyncio.run(run_in_session())


@contextmanager
def _report_errors() -> Iterator[Settings]:
    """Yield the settings, and turn every expected failure into a message and exit code 1."""
    try:
        settings = Settings()
    except ValidationError as error:
        fault = error.errors()[0]
        _exit_with_error(f"{str(fault['loc'][0]).upper()} is invalid: {fault['msg']}.")
    try:
        yield settings
    except (RegionError, NoRegionError, OSError) as error:
        _exit_with_error(str(error))
    except DATABASE_ERRORS as error:
        _exit_with_error(_describe_database_error(settings, error))


def _describe_database_error(settings: Settings, error: Exception) -> str:
    url = settings.sqlalchemy_url
    address = url.set(drivername="postgresql", query={}).render_as_string(hide_password=True)
    driver_error = getattr(error, "orig", error)
    # A failed connection has no SQLSTATE, so a missing database shows only in the message.
    is_missing = f'database "{url.database}" does not exist' in str(driver_error)
    if is_missing or isinstance(driver_error, UndefinedTable):
        return f"The database at {address} is not set up yet; run kufe-admin migrate."
    reason = str(driver_error).partition("\n")[0].rpartition("failed: ")[2]
    return f"Cannot use the database at {address} ({reason}); start PostgreSQL or set DATABASE_URL."


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
