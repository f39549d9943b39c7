"""The only code that writes suppliers and frames.

Writers hold one advisory lock until they commit, and each takes a revision greater than the
last. Revision order is therefore commit order: a tablet that has seen a revision has seen all
earlier ones.
"""

from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime, timedelta
from functools import cached_property
from uuid import UUID

from sqlalchemy import delete, func, insert, select, update

from panto.catalog.models import CatalogRevision, Frame, FrameVariant, Supplier
from panto.catalog.records import FrameRecord
from panto.catalog.revisions import get_newest_revision
from panto.catalog.schemas import FrameSchema
from panto.database import db, match_any
from panto.identifiers import derive_supplier_id

CATALOG_LOCK_KEY = int.from_bytes(b"panto")
FRAME_SCHEMA = FrameSchema()


class CatalogWriter:
    """One transaction's writes. Obtain it from `write_catalog`."""

    def __init__(self) -> None:
        self.recounted_supplier_ids: set[UUID] = set()

    @cached_property
    def revision(self) -> datetime:
        """Recorded on first use, so a transaction that changes nothing adds no revision."""
        now: datetime = db.session.execute(select(func.clock_timestamp())).scalar_one()
        revision = max(now, get_newest_revision() + timedelta(microseconds=1))
        db.session.add(CatalogRevision(created_at=revision))
        return revision

    def add_supplier(self, name: str) -> Supplier:
        supplier = Supplier(
            id=derive_supplier_id(name),
            name=name,
            active=True,
            frame_count=0,
            updated_at=self.revision,
        )
        db.session.add(supplier)
        return supplier

    def set_supplier_active(self, supplier: Supplier, *, active: bool) -> None:
        if supplier.active != active:
            supplier.updated_at = self.revision
            supplier.active = active

    def save_frames(self, frames: Sequence[FrameRecord]) -> None:
        """Add or replace `frames` with their variants, and clear their removal flags."""
        if not frames:
            return
        frame_rows = [self.build_frame_row(frame) for frame in frames]
        variant_rows = [
            vars(variant) | {"position": position}
            for frame in frames
            for position, variant in enumerate(frame.variants)
        ]
        db.session.flush()
        connection = db.session.connection()
        frame_ids = [frame.id for frame in frames]
        connection.execute(delete(Frame).where(match_any(Frame.id, frame_ids)))
        connection.execute(insert(Frame), frame_rows)
        connection.execute(insert(FrameVariant), variant_rows)
        self.recounted_supplier_ids.update(frame.supplier_id for frame in frames)

    def build_frame_row(self, frame: FrameRecord) -> dict[str, object]:
        row = vars(frame) | {"updated_at": self.revision, "is_removed": False}
        row["serialized_json"] = FRAME_SCHEMA.dumps(row, separators=(",", ":"))
        del row["variants"]
        return row

    def remove_frames(self, frame_ids: Collection[UUID]) -> None:
        """Flag the frames as removed. Their rows stay, so that tablets learn of the removal."""
        if not frame_ids:
            return
        supplier_ids = db.session.scalars(
            update(Frame)
            .where(match_any(Frame.id, frame_ids))
            .values(is_removed=True, updated_at=self.revision)
            .returning(Frame.supplier_id),
            execution_options={"synchronize_session": False},
        )
        self.recounted_supplier_ids.update(supplier_ids)

    def update_frame_counts(self) -> None:
        for supplier_id in self.recounted_supplier_ids:
            supplier = db.session.get_one(Supplier, supplier_id)
            frame_count = db.session.execute(
                select(func.count(Frame.id)).filter_by(supplier_id=supplier_id, is_removed=False)
            ).scalar_one()
            if supplier.frame_count != frame_count:
                supplier.updated_at = self.revision
                supplier.frame_count = frame_count


@contextmanager
def write_catalog(*, dry_run: bool = False) -> Iterator[CatalogWriter]:
    """Run the block in a new transaction that holds the catalog lock.

    The transaction commits unless the block raises or `dry_run` is set.
    """
    # Expires the objects that were loaded before the lock was held.
    db.session.rollback()
    # Each query after the lock must see the previous writer's commit.
    db.session.connection(execution_options={"isolation_level": "READ COMMITTED"})
    try:
        db.session.execute(select(func.pg_advisory_xact_lock(CATALOG_LOCK_KEY)))
        writer = CatalogWriter()
        yield writer
        writer.update_frame_counts()
        if not dry_run:
            db.session.commit()
    finally:
        db.session.rollback()
