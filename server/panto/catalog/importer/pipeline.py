"""The steps of an import: validate the whole file, then apply it in one transaction."""

from collections.abc import Mapping, Sequence
from itertools import islice
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from panto.catalog.frames import list_currencies, list_frame_ids, load_frame_records
from panto.catalog.importer.assets import AssetConverter, list_assets
from panto.catalog.importer.drafts import FrameDraft, build_drafts
from panto.catalog.importer.errors import RowProblem, raise_for_problems
from panto.catalog.importer.headers import Column
from panto.catalog.importer.merge import FrameMerger
from panto.catalog.importer.options import ImportOptions
from panto.catalog.importer.pricing import resolve_prices
from panto.catalog.importer.progress import track_progress
from panto.catalog.importer.removals import (
    check_leading_zeros,
    check_removal_ratio,
    count_removed_colours,
)
from panto.catalog.importer.rows import Row, RowReader
from panto.catalog.importer.summary import ImportSummary
from panto.catalog.importer.tables import read_tables
from panto.catalog.writer import CatalogWriter, write_catalog
from panto.cli import OperatorError
from panto.database import db
from panto.identifiers import derive_frame_id

BATCH_SIZE = 1000


def import_catalog(path: Path, supplier_id: UUID, options: ImportOptions) -> ImportSummary:
    """Make the supplier's catalog equal to the file, or raise and change nothing."""
    stored_currencies = list_currencies(supplier_id)
    # No transaction stays open while the file is read.
    db.session.rollback()

    base_directory = path.parent.resolve()
    summary = ImportSummary()
    problems: list[RowProblem] = []
    reader = RowReader(base_directory, summary, problems)
    for table in read_tables(path, options.sheet_names):
        reader.read_table(table)
    default_currency = resolve_prices(reader.rows, options, stored_currencies, summary, problems)
    drafts = build_drafts(reader.rows, summary, problems)
    raise_for_problems(problems)
    if not drafts:
        raise OperatorError(
            "The file has a header and no rows. To withdraw a supplier, "
            "run `flask suppliers deactivate`."
        )

    with TemporaryDirectory(prefix="panto-import-") as staging_directory:
        converter = AssetConverter(base_directory, Path(staging_directory))
        convert_assets(converter, drafts, reader.rows)
        merger = FrameMerger(supplier_id, default_currency, converter.urls, summary)
        with write_catalog(dry_run=options.dry_run) as writer:
            apply_drafts(writer, merger, drafts, allow_removals=options.allow_removals)
            if not options.dry_run:
                converter.publish_files()
    return summary


def convert_assets(
    converter: AssetConverter, drafts: Sequence[FrameDraft], rows: Sequence[Row]
) -> None:
    converter.convert_assets(
        asset
        for draft in drafts
        for values in (draft.values, *draft.variants)
        for _, asset in list_assets(values)
    )
    raise_for_problems(
        [
            row.create_problem(column, converter.causes[asset])
            for row in rows
            for column, asset in list_assets(row.values)
            if asset in converter.causes
        ]
    )


def apply_drafts(
    writer: CatalogWriter,
    merger: FrameMerger,
    drafts: Sequence[FrameDraft],
    *,
    allow_removals: bool,
) -> None:
    supplier_id, summary = merger.supplier_id, merger.summary
    drafts_by_id: Mapping[UUID, FrameDraft] = {
        derive_frame_id(supplier_id, draft.values[Column.CODE], draft.values[Column.SIZE]): draft
        for draft in drafts
    }
    current_ids = list_frame_ids(supplier_id)
    stored_ids = current_ids | list_frame_ids(supplier_id, is_removed=True)
    removed_ids = current_ids - drafts_by_id.keys()
    if not allow_removals:
        check_removal_ratio(len(removed_ids), len(current_ids), "frames of the supplier")
        added_ids = drafts_by_id.keys() - current_ids
        check_leading_zeros(load_frame_records(removed_ids).values(), added_ids)
    writer.remove_frames(removed_ids)
    summary.removed_count = len(removed_ids)

    stored_colour_count = 0
    frame_ids = track_progress(drafts_by_id, "Frames applied")
    while batch_ids := list(islice(frame_ids, BATCH_SIZE)):
        stored_frames = load_frame_records(stored_ids.intersection(batch_ids))
        changed_frames = []
        for frame_id in batch_ids:
            stored_frame = stored_frames.get(frame_id)
            frame = merger.merge_frame(frame_id, drafts_by_id[frame_id], stored_frame)
            if stored_frame is None or frame_id not in current_ids:
                summary.added_count += 1
                changed_frames.append(frame)
                continue
            stored_colour_count += len(stored_frame.variants)
            if frame == stored_frame:
                summary.unchanged_count += 1
            else:
                summary.changed_count += 1
                summary.removed_colour_count += count_removed_colours(stored_frame, frame)
                changed_frames.append(frame)
        writer.save_frames(changed_frames)
    if not allow_removals:
        check_removal_ratio(
            summary.removed_colour_count, stored_colour_count, "colours of the frames that it lists"
        )
