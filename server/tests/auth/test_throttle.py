from concurrent.futures import ThreadPoolExecutor

import pytest

from panto.auth import throttle
from support.databases import open_app
from tests.helpers import execute_sql

FAILURE_LIMIT = 2


@pytest.fixture(autouse=True)
def lower_failure_limit(monkeypatch):
    monkeypatch.setattr(throttle, "MAX_FAILURE_COUNT", FAILURE_LIMIT)


@pytest.fixture
def reach_limit(account, sign_in):
    def reach_limit(**options):
        for _ in range(FAILURE_LIMIT):
            assert sign_in(password="wrong", **options).status_code == 401

    return reach_limit


def test_repeated_failures_block_even_the_right_password(reach_limit, sign_in):
    reach_limit()

    response = sign_in()

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_unknown_email_is_throttled_too(reach_limit, sign_in):
    reach_limit(email="nobody@example.com")

    assert sign_in(email="NOBODY@example.com").status_code == 429


def test_failures_from_one_address_do_not_block_another(reach_limit, sign_in):
    reach_limit(address="192.0.2.66")

    assert sign_in().status_code == 200


def test_failures_for_one_email_do_not_block_another(reach_limit, sign_in):
    reach_limit(email="nobody@example.com")

    assert sign_in().status_code == 200


def test_failures_are_counted_across_workers(reach_limit, sign_in, environment):
    reach_limit()

    with open_app(environment) as other_worker:
        assert sign_in(app=other_worker).status_code == 429


def test_parallel_attempts_cannot_exceed_the_limit(account, sign_in):
    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(lambda _: sign_in(password="wrong"), range(5)))

    assert sorted(response.status_code for response in responses) == [401, 401, 429, 429, 429]


def test_block_ends_with_its_window(app, reach_limit, sign_in):
    reach_limit()
    execute_sql(app, "UPDATE sign_in_throttles SET expires_at = expires_at - interval '15 min'")

    assert sign_in().status_code == 200


def test_success_resets_the_count(account, sign_in):
    sign_in(password="wrong")
    sign_in()
    sign_in(password="wrong")

    assert sign_in().status_code == 200


def test_forwarded_address_is_ignored_by_default(reach_limit, sign_in):
    reach_limit()

    assert sign_in(headers={"X-Forwarded-For": "198.51.100.7"}).status_code == 429


def test_forwarded_address_counts_behind_a_trusted_proxy(reach_limit, sign_in, environment):
    with open_app(environment | {"TRUSTED_PROXY_COUNT": "1"}) as proxied_app:
        reach_limit(app=proxied_app, headers={"X-Forwarded-For": "198.51.100.7"})

        response = sign_in(app=proxied_app, headers={"X-Forwarded-For": "198.51.100.8"})

    assert response.status_code == 200
