"""Catalog files in ASSET_DIRECTORY, each named by the SHA-256 hash of its content."""

import hashlib
import os
import re
from pathlib import Path
from uuid import uuid4

from flask import current_app

MEDIA_TYPES = {"jpg": "image/jpeg", "png": "image/png", "glb": "model/gltf-binary"}
FILE_NAME_PATTERN = re.compile(rf"[0-9a-f]{{64}}\.(?P<extension>{'|'.join(MEDIA_TYPES)})")
FILE_URL_PREFIX = "/files/"


def get_asset_directory() -> Path:
    asset_directory: Path = current_app.config["ASSET_DIRECTORY"]
    return asset_directory


def build_file_name(content: bytes, extension: str) -> str:
    return f"{hashlib.sha256(content).hexdigest()}.{extension}"


def store_file(file_name: str, content: bytes) -> None:
    """Write the file durably. Readers see all of it or none of it."""
    asset_directory = get_asset_directory()
    asset_directory.mkdir(parents=True, exist_ok=True)
    temporary_path = asset_directory / f".{uuid4().hex}.tmp"
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(asset_directory / file_name)
    finally:
        temporary_path.unlink(missing_ok=True)
