"""Resolves the paths that name pictures, textures and models."""

from enum import StrEnum, auto
from pathlib import Path
from typing import NamedTuple

from panto.catalog.importer.errors import InvalidValueError
from panto.catalog.importer.limits import MAX_ASSET_BYTES, MAX_GALLERY_LENGTH, MEGABYTE


class AssetKind(StrEnum):
    IMAGE = auto()
    GALLERY = auto()
    TEXTURE = auto()
    MODEL = auto()


class Asset(NamedTuple):
    kind: AssetKind
    # Relative to the catalog file's directory, with symbolic links resolved.
    path: str

    def __str__(self) -> str:
        return self.path


def resolve_asset(base_directory: Path, kind: AssetKind, text: str) -> Asset:
    """`base_directory` must be absolute and free of symbolic links."""
    if "://" in text:
        raise InvalidValueError(
            f"{text!r} is a URL; download the file to the catalog's directory and give its path"
        )
    try:
        path = (base_directory / text.replace("\\", "/")).resolve()
        if not path.is_relative_to(base_directory):
            raise InvalidValueError(f"{text!r} is outside the catalog file's directory")
        if not path.is_file():
            raise InvalidValueError(f"{text!r} is not a file in the catalog file's directory")
        byte_count = path.stat().st_size
    # `resolve` raises RuntimeError for a loop of symbolic links.
    except (OSError, RuntimeError) as error:
        raise InvalidValueError(f"{text!r} cannot be read: {error}") from error
    if byte_count > MAX_ASSET_BYTES:
        raise InvalidValueError(f"{text!r} is larger than {MAX_ASSET_BYTES // MEGABYTE} MB")
    return Asset(kind, str(path.relative_to(base_directory)))


def resolve_gallery(base_directory: Path, text: str) -> tuple[Asset, ...]:
    paths = [path.strip() for path in text.split("|") if path.strip()]
    if len(paths) > MAX_GALLERY_LENGTH:
        raise InvalidValueError(f"{len(paths)} pictures exceed the limit of {MAX_GALLERY_LENGTH}")
    return tuple(resolve_asset(base_directory, AssetKind.GALLERY, path) for path in paths)
