"""Queries on the history of catalog revisions."""

from datetime import UTC, datetime

from sqlalchemy import exists, func, select

from panto.catalog.models import CatalogRevision
from panto.database import db

# The revision of a catalog that was never written. Every database knows it.
INITIAL_REVISION = datetime(1970, 1, 1, tzinfo=UTC)


def get_newest_revision() -> datetime:
    revision = db.session.scalar(select(func.max(CatalogRevision.created_at))) or INITIAL_REVISION
    # Arithmetic in the database's time zone is wrong in the hour that daylight saving repeats.
    return revision.astimezone(UTC)


def is_known_revision(revision: datetime) -> bool:
    """Return False for a revision from before the database was restored or replaced."""
    is_recorded = exists().where(CatalogRevision.created_at == revision)
    return revision == INITIAL_REVISION or bool(db.session.scalar(select(is_recorded)))
