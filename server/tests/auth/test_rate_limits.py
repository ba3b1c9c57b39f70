from functools import partial

import pytest
from fastapi.testclient import TestClient
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from sidestand import jobs
from sidestand.main import create_app
from sidestand.models.rate_limit import RateLimitCounter
from tests.support.clients import Rider, get_error, post_sign_in, post_sign_up, sign_up
from tests.support.concurrency import run_concurrently
from tests.support.databases import count_rows

PROXY_IP = "127.0.0.1"


def fail_sign_ins(client, attempt_count):
    return [post_sign_in(client, password="wrong").status_code for _ in range(attempt_count)]


def fail_binds(rider, attempt_count):
    return [rider.bind_device(f"{index:015d}").status_code for index in range(attempt_count)]


def test_eleventh_failed_sign_in_is_refused(client, rider):
    assert fail_sign_ins(client, 11) == [401] * 10 + [429]


def test_refusal_says_when_to_retry(client, rider, clock):
    fail_sign_ins(client, 10)
    clock.advance(minutes=5)

    response = post_sign_in(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


def test_sign_in_works_again_when_the_window_ends(client, rider, clock):
    fail_sign_ins(client, 11)
    clock.advance(minutes=15)

    assert post_sign_in(client).status_code == 200


def test_successful_sign_ins_are_not_counted(client, rider):
    assert [post_sign_in(client).status_code for _ in range(12)] == [200] * 12


def test_concurrent_failures_on_two_workers_share_one_limit(client, start_worker, rider):
    attempts = [partial(fail_sign_ins, worker, 1) for worker in [client, start_worker()] * 7]

    assert sorted(run_concurrently(*attempts)) == [[401]] * 10 + [[429]] * 4


def test_failures_across_accounts_are_limited_per_ip(client):
    statuses = [post_sign_in(client, f"{index}@example.com").status_code for index in range(101)]

    assert statuses == [401] * 100 + [429]


@pytest.mark.parametrize(
    ("failing_ip", "next_ip", "expected_status"),
    [
        ("198.51.100.1", "198.51.100.2", 200),
        ("::ffff:198.51.100.1", "::ffff:198.51.100.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_failures_lock_out_only_their_subscriber(
    rider, start_worker, failing_ip, next_ip, expected_status
):
    fail_sign_ins(start_worker(failing_ip), 11)

    assert post_sign_in(start_worker(next_ip)).status_code == expected_status


@pytest.mark.parametrize(("peer_ip", "expected_status"), [(PROXY_IP, 200), ("198.51.100.9", 429)])
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    rider, settings, clock, peer_ip, expected_status
):
    app = ProxyHeadersMiddleware(create_app(settings, clock, {}), trusted_hosts=PROXY_IP)
    with TestClient(app, client=(peer_ip, 50_000)) as proxy:
        proxy.headers["X-Forwarded-For"] = "203.0.113.1"
        fail_sign_ins(proxy, 11)
        proxy.headers["X-Forwarded-For"] = "203.0.113.2"

        assert post_sign_in(proxy).status_code == expected_status


def test_sign_ups_are_limited_to_60_an_hour_per_ip(client):
    statuses = [post_sign_up(client, f"{index}@example.com").status_code for index in range(61)]

    assert statuses == [201] * 60 + [429]


def test_failed_binds_are_limited_per_account_from_any_ip(rider, start_worker):
    assert fail_binds(rider, 20) == [404] * 20

    assert fail_binds(Rider(start_worker("198.51.100.1"), rider.token), 1) == [429]


def test_failed_binds_are_limited_per_ip_across_accounts(client):
    riders = [sign_up(client, f"{index}@example.com") for index in range(4)]

    assert [fail_binds(rider, 20) for rider in riders] == [[404] * 20] * 3 + [[429] * 20]


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 1), (60, 0)])
def test_cleanup_deletes_counters_whose_window_has_ended(
    rider, clock, run_job, database, elapsed_minutes, expected_count
):
    clock.advance(minutes=elapsed_minutes)

    run_job(jobs.delete_stale_rows)

    assert count_rows(database, RateLimitCounter) == expected_count
