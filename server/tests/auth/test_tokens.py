import pytest

from support.accounts import create_bearer_headers
from support.databases import open_app
from tests.helpers import execute_sql


def add_idle_days(app, day_count):
    execute_sql(
        app, f"UPDATE auth_sessions SET last_used_at = last_used_at - interval '{day_count} days'"
    )


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/suppliers"),
        ("GET", "/frames?cursor=malformed"),
        ("GET", f"/files/{'0' * 64}.jpg"),
        ("POST", "/auth/sign-out"),
    ],
)
def test_request_without_a_token_gets_401(client, method, path):
    assert client.open(path, method=method).status_code == 401


@pytest.mark.parametrize(
    "value", ["Bearer", "Bearer x", "Bearer a.b.c", "Basic eDp5", "Bearer é,,"]
)
def test_malformed_token_gets_401(client, value):
    response = client.get("/suppliers", headers={"Authorization": value})

    assert (response.status_code, response.json["code"]) == (401, 401)


def test_token_signed_with_another_key_gets_401(client, environment):
    with open_app(environment | {"JWT_SECRET_KEY": "x" * 32}) as other_app:
        headers = create_bearer_headers(other_app)

    assert client.get("/suppliers", headers=headers).status_code == 401


def test_token_expires_after_90_days_without_use(app, client, headers):
    add_idle_days(app, 90)

    assert client.get("/suppliers", headers=headers).status_code == 401


def test_use_renews_a_token(app, client, headers):
    add_idle_days(app, 89)
    client.get("/suppliers", headers=headers)
    add_idle_days(app, 89)

    assert client.get("/suppliers", headers=headers).status_code == 200


def test_sign_out_revokes_the_token(client, headers):
    response = client.post("/auth/sign-out", headers=headers)

    assert response.status_code == 204
    assert client.get("/suppliers", headers=headers).status_code == 401


def test_sign_out_keeps_other_tablets_signed_in(app, client, headers):
    other_headers = create_bearer_headers(app)

    client.post("/auth/sign-out", headers=headers)

    assert client.get("/suppliers", headers=other_headers).status_code == 200
