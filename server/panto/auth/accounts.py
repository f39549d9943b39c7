"""Account rules: credentials, creation, password changes and disabling."""

import re
import secrets
from functools import cache

from werkzeug.security import check_password_hash, generate_password_hash

from panto.auth.models import Account
from panto.auth.schemas import MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH
from panto.auth.tokens import revoke_account_tokens
from panto.cli import OperatorError
from panto.database import db
from panto.identifiers import derive_account_id, normalize_key
from panto.text import has_invalid_character

MIN_PASSWORD_LENGTH = 8
EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s]+\.[^@\s]+")


def authenticate_account(email: str, password: str) -> Account | None:
    """Return the enabled account that has these credentials."""
    # The shared lock makes a concurrent password change wait, and then revoke the new token.
    account = db.session.get(Account, derive_account_id(email), with_for_update={"read": True})
    # An unknown address costs one hash too, so timing does not reveal which accounts exist.
    password_hash = account.password_hash if account else get_dummy_password_hash()
    if check_password_hash(password_hash, password) and account and not account.is_disabled:
        return account
    return None


@cache
def get_dummy_password_hash() -> str:
    return hash_password(secrets.token_hex())


def hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise OperatorError(
            f"The password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
        )
    if has_invalid_character(password):
        raise OperatorError("The password must not contain control characters.")
    return generate_password_hash(password, method="scrypt")


def find_account(email: str) -> Account | None:
    if (
        len(email) > MAX_EMAIL_LENGTH
        or has_invalid_character(email)
        or not EMAIL_PATTERN.fullmatch(email.strip())
    ):
        raise OperatorError(f"{email!r} is not an e-mail address.")
    return db.session.get(Account, derive_account_id(email))


def get_account(email: str) -> Account:
    account = find_account(email)
    if account is None:
        raise OperatorError(f"No account has the e-mail address {email!r}.")
    return account


def check_email_available(email: str) -> None:
    if find_account(email):
        raise OperatorError(f"An account with the e-mail address {email!r} already exists.")


def create_account(email: str, password: str) -> Account:
    check_email_available(email)
    account = Account(
        id=derive_account_id(email),
        email=normalize_key(email),
        password_hash=hash_password(password),
    )
    db.session.add(account)
    db.session.commit()
    return account


def change_password(account: Account, password: str) -> None:
    account.password_hash = hash_password(password)
    revoke_account_tokens(account.id)
    db.session.commit()


def disable_account(account: Account) -> None:
    account.is_disabled = True
    revoke_account_tokens(account.id)
    db.session.commit()


def enable_account(account: Account) -> None:
    account.is_disabled = False
    db.session.commit()
