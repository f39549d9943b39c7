"""`flask accounts` commands."""

import sys

import click
from sqlalchemy import and_, func, select

from panto.auth import accounts
from panto.auth.models import Account, AuthSession
from panto.auth.tokens import IDLE_TIMEOUT
from panto.cli import CommandGroup, OperatorError
from panto.database import db

accounts_cli = CommandGroup("accounts", help="Manage the accounts that tablets sign in with.")


def read_new_password() -> str:
    """Prompt twice on a terminal. Otherwise read one line, or the same line twice."""
    if sys.stdin.isatty():
        return str(click.prompt("Password", hide_input=True, confirmation_prompt=True))
    password = sys.stdin.readline().rstrip("\r\n")
    confirmation = sys.stdin.readline().rstrip("\r\n")
    if confirmation and confirmation != password:
        raise OperatorError("The two passwords on standard input do not match.")
    return password


@accounts_cli.command("create")
@click.argument("email")
def create_account(email: str) -> None:
    """Create an account. Prompts for the password, or reads it from standard input."""
    accounts.check_email_available(email)
    account = accounts.create_account(email, read_new_password())
    click.echo(f"Created account {account.email}.")


@accounts_cli.command("set-password")
@click.argument("email")
def set_password(email: str) -> None:
    """Change an account's password and sign out its tablets."""
    account = accounts.get_account(email)
    accounts.change_password(account, read_new_password())
    click.echo(f"Changed the password of {account.email} and signed out its tablets.")


@accounts_cli.command("disable")
@click.argument("email")
def disable_account(email: str) -> None:
    """Block an account and sign out its tablets."""
    account = accounts.get_account(email)
    accounts.disable_account(account)
    click.echo(f"Disabled {account.email} and signed out its tablets.")


@accounts_cli.command("enable")
@click.argument("email")
def enable_account(email: str) -> None:
    """Let a disabled account sign in again."""
    account = accounts.get_account(email)
    accounts.enable_account(account)
    click.echo(f"Enabled {account.email}.")


@accounts_cli.command("list")
def list_accounts() -> None:
    """Print each account's e-mail address, state and valid token count, tab-separated."""
    is_valid_session = and_(
        AuthSession.account_id == Account.id, AuthSession.last_used_at > func.now() - IDLE_TIMEOUT
    )
    rows = db.session.execute(
        select(Account, func.count(AuthSession.id))
        .outerjoin(AuthSession, is_valid_session)
        .group_by(Account.id)
        .order_by(Account.email)
    )
    for account, token_count in rows:
        state = "disabled" if account.is_disabled else "enabled"
        click.echo(f"{account.email}\t{state}\t{token_count} signed in")
