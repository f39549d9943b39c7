import os
import pty
import subprocess

import pytest

from support.processes import start_module
from tests.auth.conftest import EMAIL, PASSWORD
from tests.helpers import execute_sql


def read_until_prompt(stream):
    output = b""
    while not output.rstrip().endswith(b":") and (byte := stream.read(1)):
        output += byte
    return output.strip()


def test_create_stores_an_scrypt_hash(app, account):
    [password_hash] = execute_sql(app, "SELECT password_hash FROM accounts")

    assert password_hash.startswith("scrypt:")


def test_create_prompts_twice_on_a_terminal(environment, sign_in):
    controller, terminal = pty.openpty()
    prompts = []

    with start_module(
        ["flask", "accounts", "create", EMAIL],
        environment,
        stdin=terminal,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        start_new_session=True,
    ) as process:
        for _ in range(2):
            prompts.append(read_until_prompt(process.stdout))
            os.write(controller, f"{PASSWORD}\n".encode())
        process.communicate(timeout=60)
    os.close(controller)
    os.close(terminal)

    assert prompts == [b"Password:", b"Repeat for confirmation:"]
    assert sign_in().status_code == 200


@pytest.mark.parametrize(
    ("email", "stdin", "expected_message"),
    [
        ("not-an-address", PASSWORD, "is not an e-mail address"),
        (EMAIL, "short", "8 to 256 characters"),
        (EMAIL, "", "8 to 256 characters"),
        (EMAIL, f"{PASSWORD}\nanother password\n", "do not match"),
    ],
)
def test_create_refuses_invalid_input(run_command, email, stdin, expected_message):
    result = run_command("accounts", "create", email, stdin=stdin)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_create_refuses_an_existing_email_in_another_case(run_command, account):
    result = run_command("accounts", "create", EMAIL.upper(), stdin=PASSWORD)

    assert "already exists" in result.stderr


def test_set_password_replaces_the_password(run_command, account, sign_in):
    run_command("accounts", "set-password", EMAIL, stdin="new password\nnew password\n")

    assert (sign_in().status_code, sign_in(password="new password").status_code) == (401, 200)


@pytest.mark.parametrize("command", ["set-password", "disable"])
def test_command_revokes_the_tokens_of_that_account_only(
    run_command, client, account_headers, headers, command
):
    run_command("accounts", command, EMAIL, stdin="new password")

    assert client.get("/suppliers", headers=account_headers).status_code == 401
    assert client.get("/suppliers", headers=headers).status_code == 200


def test_disabled_account_cannot_sign_in(run_command, account, sign_in):
    run_command("accounts", "disable", EMAIL)

    assert sign_in().status_code == 401


def test_enable_lets_a_disabled_account_sign_in(run_command, account, sign_in):
    run_command("accounts", "disable", EMAIL)

    run_command("accounts", "enable", EMAIL)

    assert sign_in().status_code == 200


@pytest.mark.parametrize("command", ["set-password", "disable", "enable"])
def test_command_refuses_an_unknown_account(run_command, command):
    result = run_command("accounts", command, EMAIL)

    assert f"No account has the e-mail address '{EMAIL}'" in result.stderr


def test_list_shows_state_and_token_count(run_command, account, headers):
    run_command("accounts", "disable", EMAIL)

    result = run_command("accounts", "list")

    assert result.stdout.splitlines() == [
        "store@example.com\tdisabled\t0 signed in",
        "tablet@example.com\tenabled\t1 signed in",
    ]
