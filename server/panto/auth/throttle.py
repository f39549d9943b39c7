"""The limit on failed sign-ins. It is counted in PostgreSQL, so all workers share it."""

import hashlib
import math
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.exceptions import TooManyRequests

from panto.auth.models import SignInThrottle
from panto.database import db
from panto.identifiers import normalize_key

MAX_FAILURE_COUNT = 10
FAILURE_WINDOW = timedelta(minutes=15)


def acquire_throttle(email: str, address: str) -> SignInThrottle:
    """Lock the pair's counter until the transaction ends, or raise 429 at the limit.

    The lock serialises attempts for one pair, so parallel requests cannot exceed the limit.
    """
    delete_expired_throttles()
    # Hashed, because people sometimes type a password into the e-mail field.
    key_hash = hashlib.sha256(f"{normalize_key(email)}\n{address}".encode()).hexdigest()
    throttle, now = db.session.execute(
        insert(SignInThrottle)
        .values(key_hash=key_hash, failure_count=0, expires_at=func.now() + FAILURE_WINDOW)
        .on_conflict_do_update(index_elements=["key_hash"], set_={"key_hash": key_hash})
        .returning(SignInThrottle, func.now())
    ).one()
    if throttle.failure_count >= MAX_FAILURE_COUNT:
        raise TooManyRequests(
            "Too many failed sign-in attempts. Try again later.",
            retry_after=max(1, math.ceil((throttle.expires_at - now).total_seconds())),
        )
    return throttle


def delete_expired_throttles() -> None:
    expired_keys = (
        select(SignInThrottle.key_hash)
        .where(SignInThrottle.expires_at <= func.now())
        .with_for_update(skip_locked=True)
    )
    db.session.execute(delete(SignInThrottle).where(SignInThrottle.key_hash.in_(expired_keys)))
    db.session.commit()
