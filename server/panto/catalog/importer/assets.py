"""Converts a catalog's files in a staging directory, and publishes them when it is applied."""

import hashlib
import os
from collections.abc import Iterable, Iterator, Mapping
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from panto.catalog import storage
from panto.catalog.importer import images
from panto.catalog.importer.asset_paths import Asset, AssetKind
from panto.catalog.importer.errors import InvalidValueError
from panto.catalog.importer.glb import check_model
from panto.catalog.importer.headers import Column
from panto.catalog.importer.progress import track_progress
from panto.catalog.models import ConvertedAsset
from panto.database import db, match_any

# Pillow releases the GIL. Each thread can hold several hundred megabytes of pixels.
THREAD_COUNT = min(4, os.cpu_count() or 1)

# A source file's SHA-256 hash and its kind: the primary key of ConvertedAsset.
SourceKey = tuple[str, str]


def list_assets(values: Mapping[Column, Any]) -> Iterator[tuple[Column, Asset]]:
    for column in (Column.IMAGE, Column.TEXTURE, Column.MODEL_FILE):
        if values.get(column):
            yield column, values[column]
    for asset in values.get(Column.GALLERY) or ():
        yield Column.GALLERY, asset


def convert_content(kind: AssetKind, content: bytes) -> list[images.EncodedFile]:
    """Return the file to store. An IMAGE gives two: gallery size, then grid size."""
    match kind:
        case AssetKind.IMAGE:
            edges_px = (images.GALLERY_EDGE_PX, images.THUMBNAIL_EDGE_PX)
            return images.convert_picture(content, edges_px)
        case AssetKind.GALLERY:
            return images.convert_picture(content, (images.GALLERY_EDGE_PX,))
        case AssetKind.TEXTURE:
            return images.convert_texture(content)
        case AssetKind.MODEL:
            check_model(content)
            return [(content, "glb")]


class AssetConverter:
    def __init__(self, base_directory: Path, staging_directory: Path) -> None:
        self.base_directory = base_directory
        self.staging_directory = staging_directory
        self.urls: dict[Asset, list[str]] = {}
        self.causes: dict[Asset, str] = {}
        self.new_conversions: dict[SourceKey, list[str]] = {}

    def convert_assets(self, assets: Iterable[Asset]) -> None:
        """Give each asset an entry in `urls` or, if it is invalid, in `causes`."""
        source_keys = {}
        for asset in track_progress(set(assets), "Files checked"):
            try:
                source_keys[asset] = (
                    hashlib.sha256(self.read_source(asset)).hexdigest(),
                    asset.kind,
                )
            except OSError as error:
                self.causes[asset] = f"{asset.path!r} cannot be read: {error.strerror}"

        file_names = load_conversions(source_keys.values())
        pending_assets = {key: asset for asset, key in source_keys.items() if key not in file_names}
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            results = executor.map(self.stage_asset, pending_assets.values())
            tracked_results = track_progress(results, "Files converted", len(pending_assets))
            outcomes = dict(zip(pending_assets, tracked_results, strict=True))

        for asset, key in source_keys.items():
            outcome = file_names.get(key) or outcomes[key]
            if isinstance(outcome, InvalidValueError):
                self.causes[asset] = f"{asset.path!r} {outcome}"
                continue
            self.urls[asset] = [storage.FILE_URL_PREFIX + name for name in outcome]
            if key in outcomes:
                self.new_conversions[key] = outcome

    def read_source(self, asset: Asset) -> bytes:
        return (self.base_directory / asset.path).read_bytes()

    def stage_asset(self, asset: Asset) -> list[str] | InvalidValueError:
        """Write the converted files to the staging directory, and return their names."""
        try:
            files = convert_content(asset.kind, self.read_source(asset))
        except InvalidValueError as error:
            # A new instance, because the traceback would keep the decoded pixels in memory.
            return InvalidValueError(str(error))
        file_names = []
        for content, extension in files:
            file_names.append(storage.build_file_name(content, extension))
            (self.staging_directory / file_names[-1]).write_bytes(content)
        return file_names

    def publish_files(self) -> None:
        """Store the staged files. Call it before the commit that makes frames refer to them."""
        for path in track_progress(list(self.staging_directory.iterdir()), "Files stored"):
            storage.store_file(path.name, path.read_bytes())
        for (source_hash, kind), file_names in self.new_conversions.items():
            db.session.execute(
                insert(ConvertedAsset)
                .values(source_hash=source_hash, kind=kind, file_names=file_names)
                .on_conflict_do_update(
                    index_elements=["source_hash", "kind"], set_={"file_names": file_names}
                )
            )


def load_conversions(source_keys: Iterable[SourceKey]) -> dict[SourceKey, list[str]]:
    """Return the earlier conversions whose files are still in storage."""
    source_hashes = [source_hash for source_hash, _ in source_keys]
    conversions = db.session.scalars(
        select(ConvertedAsset).where(match_any(ConvertedAsset.source_hash, source_hashes))
    )
    asset_directory = storage.get_asset_directory()
    file_names = {
        (conversion.source_hash, conversion.kind): conversion.file_names
        for conversion in conversions
        if all((asset_directory / name).is_file() for name in conversion.file_names)
    }
    # No transaction stays open while the remaining files are converted.
    db.session.rollback()
    return file_names
