from flask import request
from flask_jwt_extended import get_jwt, jwt_required
from werkzeug.exceptions import Unauthorized

from panto.api import Blueprint, ErrorSchema
from panto.auth.accounts import authenticate_account
from panto.auth.schemas import SignInRequestSchema, SignInResponseSchema
from panto.auth.throttle import acquire_throttle
from panto.auth.tokens import issue_token, revoke_token
from panto.database import db

blueprint = Blueprint("auth", __name__, url_prefix="/auth", description="Sign-in and sign-out")


@blueprint.post("/sign-in")
@blueprint.doc(operationId="signIn", security=[])
@blueprint.arguments(SignInRequestSchema, as_kwargs=True)
@blueprint.response(200, SignInResponseSchema)
@blueprint.alt_response(401, schema=ErrorSchema, description="Wrong e-mail address or password.")
@blueprint.alt_response(429, schema=ErrorSchema, description="Too many failed attempts.")
def sign_in(email: str, password: str, device: dict[str, str] | None = None) -> dict[str, object]:
    """Exchange an e-mail address and a password for a bearer token."""
    throttle = acquire_throttle(email, request.remote_addr or "")
    account = authenticate_account(email, password)
    if account is None:
        throttle.failure_count += 1
        db.session.commit()
        raise Unauthorized("Wrong e-mail address or password.")
    db.session.delete(throttle)
    body = {"token": issue_token(account.id, device or {}), "user_id": account.id}
    db.session.commit()
    return body


@blueprint.post("/sign-out")
@jwt_required()
@blueprint.doc(operationId="signOut")
@blueprint.response(204)
@blueprint.alt_response(401, "UNAUTHORIZED")
def sign_out() -> None:
    """Revoke the request's bearer token."""
    revoke_token(get_jwt())
