"""Refuses removals that indicate a partial or damaged file. --allow-removals skips these checks."""

from collections.abc import Collection, Iterable
from uuid import UUID

from panto.catalog.records import FrameRecord
from panto.cli import OperatorError
from panto.identifiers import derive_frame_id


def count_removed_colours(stored_frame: FrameRecord, frame: FrameRecord) -> int:
    variant_ids = {variant.id for variant in frame.variants}
    return sum(variant.id not in variant_ids for variant in stored_frame.variants)


def check_removal_ratio(removed_count: int, stored_count: int, item_name: str) -> None:
    if removed_count * 2 > stored_count:
        raise OperatorError(
            f"Nothing was imported. The file would remove {removed_count} of the {stored_count} "
            f"{item_name}. If it is the whole catalog, pass --allow-removals."
        )


def check_leading_zeros(removed_frames: Iterable[FrameRecord], added_ids: Collection[UUID]) -> None:
    for frame in removed_frames:
        stripped_code = frame.code.lstrip("0")
        size = (frame.lens_width_mm, frame.bridge_mm, frame.temple_mm)
        if derive_frame_id(frame.supplier_id, stripped_code, size) in added_ids:
            raise OperatorError(
                f"Nothing was imported. The file would replace code {frame.code!r} with "
                f"{stripped_code!r}. Spreadsheets drop leading zeros unless the column is "
                "formatted as text. If the code did change, pass --allow-removals."
            )
