"""Queries on stored frames."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import fields
from uuid import UUID

from sqlalchemy import select

from panto.catalog.models import Frame, FrameVariant
from panto.catalog.records import FrameRecord, VariantRecord
from panto.database import db, match_any

FRAME_COLUMNS = [
    getattr(Frame, field.name) for field in fields(FrameRecord) if field.name != "variants"
]
VARIANT_COLUMNS = [getattr(FrameVariant, field.name) for field in fields(VariantRecord)]


def list_frame_ids(supplier_id: UUID, *, is_removed: bool = False) -> set[UUID]:
    query = select(Frame.id).filter_by(supplier_id=supplier_id, is_removed=is_removed)
    return set(db.session.scalars(query))


def list_currencies(supplier_id: UUID) -> set[str]:
    query = select(Frame.currency).distinct().filter_by(supplier_id=supplier_id, is_removed=False)
    return {currency for currency in db.session.scalars(query) if currency}


def load_frame_records(frame_ids: Collection[UUID]) -> dict[UUID, FrameRecord]:
    if not frame_ids:
        return {}
    variants_by_frame_id = defaultdict(list)
    for row in db.session.execute(
        select(*VARIANT_COLUMNS)
        .where(match_any(FrameVariant.frame_id, frame_ids))
        .order_by(FrameVariant.position)
    ):
        variants_by_frame_id[row.frame_id].append(VariantRecord(*row))
    rows = db.session.execute(select(*FRAME_COLUMNS).where(match_any(Frame.id, frame_ids)))
    return {
        row["id"]: FrameRecord(**row, variants=variants_by_frame_id[row["id"]])
        for row in rows.mappings()
    }
