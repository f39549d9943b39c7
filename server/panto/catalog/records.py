"""Frames as plain values, which are cheaper than ORM objects to build and compare in bulk."""

from dataclasses import dataclass
from uuid import UUID

from panto.catalog.enums import ColourFamily, FrameType, Gender, Material, RimType, Shape


@dataclass
class VariantRecord:
    id: UUID
    frame_id: UUID
    colour_name: str
    colour_hex: str
    colour_family: ColourFamily
    price_minor: int | None
    image_url: str | None
    thumbnail_url: str | None
    texture_url: str | None


@dataclass
class FrameRecord:
    id: UUID
    supplier_id: UUID
    model_name: str
    code: str
    type: FrameType
    gender: Gender
    shape: Shape
    material: Material
    rim_type: RimType
    lens_width_mm: int
    bridge_mm: int
    temple_mm: int
    price_minor: int | None
    currency: str | None
    currency_exponent: int | None
    image_urls: list[str]
    model_url: str | None
    variants: list[VariantRecord]
