import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.clients import create_client
from tests.support.tcp_proxy import proxy_database
from tests.support.waiting import wait_until

PATHS = ["/catalog", "/peaks", "/health", "/images/view", "/tiles/1/1/0.pbf", "/style.json"]
CLIENT_COUNT = 16


@pytest.fixture
def proxied_server(database_url):
    with proxy_database(database_url) as (proxy, url), create_client(url) as client:
        yield proxy, client


@pytest.mark.parametrize("path", PATHS)
def test_answers_an_uncacheable_503_during_an_outage(proxied_server, path):
    proxy, client = proxied_server
    client.get(path)
    proxy.start_outage()

    response = client.get(path)

    assert (response.status_code, response.headers["Cache-Control"]) == (503, "no-store")


def test_starts_without_the_database_and_recovers(proxied_server):
    proxy, client = proxied_server
    proxy.start_outage()
    status_during_outage = client.get("/catalog").status_code
    proxy.end_outage()

    assert (status_during_outage, client.get("/catalog").status_code) == (503, 200)


def test_hides_a_restart_between_two_requests(proxied_server):
    proxy, client = proxied_server
    client.get("/catalog")
    proxy.start_outage()
    proxy.end_outage()

    assert client.get("/catalog").status_code == 200


def test_sends_only_whole_catalogs_or_503_across_restarts_under_load(proxied_server):
    proxy, client = proxied_server
    expected_body = client.get("/catalog").content
    responses = []
    is_finished = threading.Event()

    def request_continuously():
        while not is_finished.is_set():
            responses.append(client.get("/catalog"))

    def wait_for_status(status_code):
        start = len(responses)
        wait_until(
            lambda: [item.status_code for item in responses[start:]].count(status_code) >= 50
        )

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        futures = [executor.submit(request_continuously) for _ in range(CLIENT_COUNT)]
        try:
            for _ in range(3):
                proxy.start_outage()
                wait_for_status(503)
                proxy.end_outage()
                wait_for_status(200)
        finally:
            is_finished.set()

    assert [future.exception() for future in futures] == [None] * CLIENT_COUNT
    assert {item.content for item in responses if item.status_code != 503} == {expected_body}
