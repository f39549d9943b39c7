"""Issues, checks and revokes bearer tokens."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from flask import Response
from flask_jwt_extended import JWTManager, create_access_token
from sqlalchemy import Interval, cast, delete, func, select, update
from werkzeug.datastructures import WWWAuthenticate
from werkzeug.exceptions import Unauthorized

from panto.api import build_error_response
from panto.auth.models import AuthSession
from panto.database import db

IDLE_TIMEOUT = timedelta(days=90)
# `last_used_at` is written at most this often, so that most requests only read.
RENEWAL_INTERVAL = timedelta(hours=1)

jwt_manager = JWTManager()


def issue_token(account_id: UUID, device: Mapping[str, str]) -> str:
    session = AuthSession(id=uuid4(), account_id=account_id, device=dict(device))
    db.session.add(session)
    token: str = create_access_token(str(account_id), additional_claims={"jti": str(session.id)})
    return token


def revoke_token(claims: Mapping[str, Any]) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == UUID(claims["jti"])))
    db.session.commit()


def revoke_account_tokens(account_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.account_id == account_id))


@jwt_manager.token_in_blocklist_loader
def is_token_revoked(_header: Mapping[str, Any], claims: Mapping[str, Any]) -> bool:
    """Return whether the token is revoked or expired, and renew it otherwise."""
    is_token_session = AuthSession.id == UUID(claims["jti"])
    idle_time = db.session.scalar(
        select(cast(func.now() - AuthSession.last_used_at, Interval)).where(is_token_session)
    )
    if idle_time is None or idle_time >= IDLE_TIMEOUT:
        return True
    if idle_time >= RENEWAL_INTERVAL:
        db.session.execute(
            update(AuthSession).where(is_token_session).values(last_used_at=func.now())
        )
    db.session.commit()
    return False


@jwt_manager.unauthorized_loader
@jwt_manager.invalid_token_loader
@jwt_manager.expired_token_loader
@jwt_manager.revoked_token_loader
def reject_token(*_details: object) -> Response:
    return build_error_response(
        Unauthorized(
            "The bearer token is missing, invalid, expired or revoked.",
            www_authenticate=WWWAuthenticate("bearer"),
        )
    )
