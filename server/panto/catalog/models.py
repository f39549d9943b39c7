from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from panto.catalog.enums import ColourFamily, FrameType, Gender, Material, RimType, Shape
from panto.database import Model


class CatalogRevision(Model):
    """One committed catalog change. Its timestamp is the `updated_at` of the rows it wrote."""

    __tablename__ = "catalog_revisions"

    created_at: Mapped[datetime] = mapped_column(primary_key=True)


class Supplier(Model):
    __tablename__ = "suppliers"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    active: Mapped[bool]
    frame_count: Mapped[int]
    updated_at: Mapped[datetime]


class Frame(Model):
    __tablename__ = "frames"
    __table_args__ = (Index(None, "updated_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"), index=True)
    model_name: Mapped[str]
    code: Mapped[str]
    type: Mapped[FrameType]
    gender: Mapped[Gender]
    shape: Mapped[Shape]
    material: Mapped[Material]
    rim_type: Mapped[RimType]
    lens_width_mm: Mapped[int]
    bridge_mm: Mapped[int]
    temple_mm: Mapped[int]
    price_minor: Mapped[int | None] = mapped_column(BigInteger)
    currency: Mapped[str | None]
    currency_exponent: Mapped[int | None]
    image_urls: Mapped[list[str]] = mapped_column(ARRAY(Text))
    model_url: Mapped[str | None]
    updated_at: Mapped[datetime]
    is_removed: Mapped[bool]
    # The FrameSchema dump, made when the frame is written and sent in pages as it is.
    serialized_json: Mapped[str] = mapped_column(deferred=True)

    variants: Mapped[list["FrameVariant"]] = relationship(order_by="FrameVariant.position")


class FrameVariant(Model):
    __tablename__ = "frame_variants"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    frame_id: Mapped[UUID] = mapped_column(ForeignKey("frames.id", ondelete="CASCADE"), index=True)
    position: Mapped[int]
    colour_name: Mapped[str]
    colour_hex: Mapped[str]
    colour_family: Mapped[ColourFamily]
    price_minor: Mapped[int | None] = mapped_column(BigInteger)
    image_url: Mapped[str | None]
    thumbnail_url: Mapped[str | None]
    texture_url: Mapped[str | None]


class ConvertedAsset(Model):
    """The stored files made from one source file, so that it is converted only once."""

    __tablename__ = "converted_assets"

    source_hash: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    file_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
