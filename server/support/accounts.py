from flask import Flask

from panto.auth.accounts import get_dummy_password_hash
from panto.auth.models import Account
from panto.auth.tokens import issue_token
from panto.database import db
from panto.identifiers import derive_account_id


def create_bearer_headers(app: Flask, email: str = "tablet@example.com") -> dict[str, str]:
    """Return the headers of a signed-in tablet, without the cost of hashing a password."""
    with app.app_context():
        account = db.session.merge(
            Account(
                id=derive_account_id(email), email=email, password_hash=get_dummy_password_hash()
            )
        )
        db.session.flush()
        token = issue_token(account.id, {})
        db.session.commit()
    return {"Authorization": f"Bearer {token}"}
