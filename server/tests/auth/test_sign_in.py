import pytest

from tests.auth.conftest import EMAIL, PASSWORD
from tests.helpers import execute_sql


def test_sign_in_returns_a_token_that_reads_the_catalog(client, account_headers):
    response = client.get("/suppliers", headers=account_headers)

    assert response.status_code == 200


def test_user_id_is_fixed_by_the_normalised_email(account, sign_in):
    response = sign_in(email=" Store@Example.COM ")

    assert response.json["userId"] == "16d6fd66-8205-5487-8634-d38927f9f5b6"


def test_unknown_email_and_wrong_password_get_the_same_answer(account, sign_in):
    unknown_email = sign_in(email="nobody@example.com")
    wrong_password = sign_in(password="wrong password")

    assert unknown_email.status_code == wrong_password.status_code == 401
    assert unknown_email.data == wrong_password.data


def test_device_details_are_stored_with_the_session(app, client, account):
    device = {"model": "iPad Air", "systemName": "iPadOS", "futureField": 1}

    client.post("/auth/sign-in", json={"email": EMAIL, "password": PASSWORD, "device": device})

    assert execute_sql(app, "SELECT device FROM auth_sessions") == [
        {"model": "iPad Air", "system_name": "iPadOS"}
    ]


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"{", id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b"null", id="null"),
        pytest.param(b"\xff\xfe", id="not UTF-8"),
        pytest.param(b"[" * 10_000, id="deep nesting"),
        pytest.param(b'{"email": ' + b"9" * 5000 + b"}", id="long integer"),
        pytest.param(b'{"email": 1, "password": []}', id="wrong types"),
        pytest.param(rb'{"email": "a@b.c", "password": "\ud800"}', id="unpaired surrogate"),
        pytest.param(
            rb'{"email": "a@b.c", "password": "x", "device": {"model": "\u0000"}}', id="NUL"
        ),
    ],
)
def test_malformed_body_gets_400(client, body):
    response = client.post("/auth/sign-in", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, 400)
