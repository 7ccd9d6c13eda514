from datetime import UTC, datetime

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.databases import publish_content
from tests.support.records import create_content, create_peak_record, create_run_record

LATER_TIME = datetime(2026, 3, 4, tzinfo=UTC)


def publish_run(url, **fields):
    run = create_run_record(**fields)
    return publish_content(url, create_content(runs=[run], undated_run_ids=frozenset({run.id})))


def test_repeating_an_import_keeps_the_version(client, database_url):
    previous_version = client.get("/catalog").json()["version"]

    assert publish_run(database_url, updated_at=LATER_TIME) == previous_version


def test_dates_a_changed_run_by_its_import(client, database_url):
    publish_run(database_url, name="Renamed", updated_at=LATER_TIME)

    assert client.get("/catalog").json()["runs"][0]["updatedAt"] == "2026-03-04T00:00:00Z"


def test_removes_runs_that_the_new_import_lacks(client, database_url):
    publish_run(database_url, id="other-7")

    assert [run["id"] for run in client.get("/catalog").json()["runs"]] == ["other-7"]


@pytest.mark.parametrize(
    ("imported_keys", "expected_status"),
    [(["second"], 200), (["second", "second"], 200), (["second", "third"], 404)],
)
def test_keeps_the_pictures_of_one_earlier_catalog(
    client, database_url, imported_keys, expected_status
):
    for key in imported_keys:
        publish_run(database_url, image_keys=[key])

    assert client.get("/images/view").status_code == expected_status


def test_rolls_back_an_import_that_fails_halfway(client, database_url):
    previous_catalog = client.get("/catalog").json()
    content = create_content(
        runs=[create_run_record(name="Renamed")], peaks=[create_peak_record(), create_peak_record()]
    )

    with pytest.raises(IntegrityError):
        publish_content(database_url, content)

    assert client.get("/catalog").json() == previous_catalog
