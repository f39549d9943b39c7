"""Ids derived from natural keys, so that a rebuilt server gives tablets the same ids."""

import unicodedata
from uuid import UUID, uuid5

# Changing a namespace, or `normalize_key`, detaches every tablet's settings and shortlists.
ACCOUNT_NAMESPACE = UUID("6c1f0b0e-58a7-4f6b-9d0c-3f1b7a52e9d4")
SUPPLIER_NAMESPACE = UUID("b7e3d2a9-14c6-4e8f-8a35-92d0c4f7116b")


def normalize_key(text: str) -> str:
    """Remove differences in letter case, whitespace and Unicode composition."""
    return " ".join(unicodedata.normalize("NFC", text).casefold().split())


def derive_account_id(email: str) -> UUID:
    return uuid5(ACCOUNT_NAMESPACE, normalize_key(email))


def derive_supplier_id(name: str) -> UUID:
    return uuid5(SUPPLIER_NAMESPACE, normalize_key(name))


def derive_frame_id(supplier_id: UUID, code: str, size: tuple[int, int, int]) -> UUID:
    lens_width_mm, bridge_mm, temple_mm = size
    return uuid5(supplier_id, f"{normalize_key(code)}|{lens_width_mm}-{bridge_mm}-{temple_mm}")


def derive_variant_id(frame_id: UUID, colour_name: str) -> UUID:
    return uuid5(frame_id, normalize_key(colour_name))
