"""Reads the catalog changes that a tablet has not seen."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, tuple_

from panto.catalog.cursor import Cursor
from panto.catalog.models import Frame, Supplier
from panto.catalog.revisions import INITIAL_REVISION, get_newest_revision, is_known_revision
from panto.catalog.schemas import FramePageSchema
from panto.database import db

FRAME_PAGE_ENVELOPE_SCHEMA = FramePageSchema(exclude=["frames"])


@dataclass
class SupplierPage:
    suppliers: list[Supplier]
    next_updated_since: datetime
    reset_required: bool


@dataclass
class FramePage:
    serialized_frames: list[str] = field(default_factory=list)
    removed_ids: list[UUID] = field(default_factory=list)
    next_cursor: Cursor | None = None
    next_updated_since: datetime | None = None
    reset_required: bool = False


def begin_snapshot() -> None:
    """Make the following queries see one state of the database."""
    db.session.rollback()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def read_supplier_page(updated_since: datetime | None) -> SupplierPage:
    begin_snapshot()
    updated_since = updated_since or INITIAL_REVISION
    reset_required = not is_known_revision(updated_since)
    suppliers = db.session.scalars(
        select(Supplier)
        .where(Supplier.updated_at > (INITIAL_REVISION if reset_required else updated_since))
        .order_by(Supplier.updated_at, Supplier.id)
    )
    return SupplierPage(list(suppliers), get_newest_revision(), reset_required)


def read_frame_page(
    updated_since: datetime | None, cursor: Cursor | None, page_size: int
) -> FramePage:
    begin_snapshot()
    newest_revision = get_newest_revision()
    if cursor is None and updated_since == newest_revision:
        return FramePage(next_updated_since=newest_revision)

    page = FramePage()
    query = select(Frame.id, Frame.updated_at, Frame.is_removed, Frame.serialized_json)
    tablet_revision = cursor.revision if cursor else updated_since or INITIAL_REVISION
    if not is_known_revision(tablet_revision):
        page.reset_required = True
    elif cursor:
        query = query.where(
            tuple_(Frame.updated_at, Frame.id) > (cursor.updated_at, cursor.frame_id)
        )
    else:
        query = query.where(Frame.updated_at > tablet_revision)

    # The extra row tells whether another page follows.
    rows = db.session.execute(query.order_by(Frame.updated_at, Frame.id).limit(page_size + 1)).all()
    for frame_id, _, is_removed, serialized_json in rows[:page_size]:
        if is_removed:
            page.removed_ids.append(frame_id)
        else:
            page.serialized_frames.append(serialized_json)
    if len(rows) > page_size:
        last_row = rows[page_size - 1]
        page.next_cursor = Cursor(last_row.updated_at, last_row.id, newest_revision)
    else:
        page.next_updated_since = newest_revision
    return page


def serialize_frame_page(page: FramePage) -> str:
    """Return FramePageSchema's JSON, with the stored JSON of each frame inserted unparsed."""
    envelope: str = FRAME_PAGE_ENVELOPE_SCHEMA.dumps(page, separators=(",", ":"))
    return f'{{"frames":[{",".join(page.serialized_frames)}],{envelope.removeprefix("{")}'
