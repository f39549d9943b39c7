"""The opaque positions that tablets store: `updatedSince` and `cursor`."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

SEPARATOR = "_"


@dataclass(frozen=True)
class Cursor:
    """The sort key of a page's last frame, and the newest revision that the page saw."""

    updated_at: datetime
    frame_id: UUID
    revision: datetime


def format_revision(revision: datetime) -> str:
    return revision.astimezone(UTC).isoformat(timespec="microseconds").replace("+00:00", "Z")


def parse_revision(text: str) -> datetime:
    """Raise ValueError unless `text` is an ISO 8601 timestamp with a UTC offset."""
    revision = datetime.fromisoformat(text)
    if revision.tzinfo is None:
        raise ValueError(f"Timestamp {text!r} has no UTC offset.")
    try:
        return revision.astimezone(UTC)
    except OverflowError as error:
        raise ValueError(f"Timestamp {text!r} is out of range.") from error


def format_cursor(cursor: Cursor) -> str:
    return SEPARATOR.join(
        [format_revision(cursor.updated_at), cursor.frame_id.hex, format_revision(cursor.revision)]
    )


def parse_cursor(text: str) -> Cursor:
    """Raise ValueError unless `text` has the form that `format_cursor` returns."""
    updated_at, frame_id, revision = text.split(SEPARATOR)
    return Cursor(parse_revision(updated_at), UUID(frame_id), parse_revision(revision))
