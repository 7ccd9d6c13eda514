"""The two interfaces of the server: HTTP and the `kufe-admin` command."""

import os
import sys
from pathlib import Path

from fastapi.testclient import TestClient
from typer.testing import CliRunner

from kufe_server import cli
from kufe_server.application import create_application
from kufe_server.config import Settings
from tests.support.databases import format_database_url

ADMIN_EXECUTABLE = Path(sys.executable).with_name("kufe-admin")


def create_client(url, **settings):
    settings = {"cors_origins": [], "public_url": None} | settings
    application = create_application(Settings(database_url=format_database_url(url), **settings))
    return TestClient(application)


def run_admin_command(url, *arguments):
    return CliRunner().invoke(
        cli.app,
        [str(argument) for argument in arguments],
        env={"DATABASE_URL": format_database_url(url)},
        catch_exceptions=False,
    )


def run_import_command(url, manifest_path):
    return run_admin_command(
        url, "import-region", manifest_path, "--data-directory", manifest_path.parent
    )


def create_process_environment(url):
    return os.environ | {"DATABASE_URL": format_database_url(url)}
