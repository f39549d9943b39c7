"""Completes a draft. A column that the file lacks keeps its stored value; a blank cell does not."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from panto.catalog.enums import FrameType, Gender, Material, RimType, Shape
from panto.catalog.importer.asset_paths import Asset
from panto.catalog.importer.colours import UNKNOWN_COLOUR, classify_colour
from panto.catalog.importer.currencies import get_currency_exponent
from panto.catalog.importer.drafts import FrameDraft, Values
from panto.catalog.importer.headers import Column
from panto.catalog.importer.identity import DEFAULT_COLOUR_NAME
from panto.catalog.importer.summary import ImportSummary
from panto.catalog.records import FrameRecord, VariantRecord
from panto.identifiers import derive_variant_id

# By column: the FrameRecord attribute and its default.
CLASSIFICATIONS = {
    Column.TYPE: ("type", FrameType.OPTICAL),
    Column.GENDER: ("gender", Gender.UNISEX),
    Column.SHAPE: ("shape", Shape.OTHER),
    Column.MATERIAL: ("material", Material.OTHER),
    Column.RIM: ("rim_type", RimType.FULL),
}


@dataclass
class FrameMerger:
    supplier_id: UUID
    default_currency: str | None
    asset_urls: Mapping[Asset, Sequence[str]]
    summary: ImportSummary

    def merge_frame(
        self, frame_id: UUID, draft: FrameDraft, stored: FrameRecord | None
    ) -> FrameRecord:
        values = draft.values
        lens_width_mm, bridge_mm, temple_mm = values[Column.SIZE]
        model_name = values.get(Column.MODEL, stored.model_name if stored else None)
        classifications = {
            attribute: values.get(column, getattr(stored, attribute, None))
            or self.use_default(f"{column} = {default}", default)
            for column, (attribute, default) in CLASSIFICATIONS.items()
        }
        variants = self.merge_variants(frame_id, draft, stored.variants if stored else [])
        if Column.GALLERY in draft.variants[0]:
            gallery = draft.variants[0][Column.GALLERY] or ()
            image_urls = [self.asset_urls[asset][0] for asset in gallery]
        else:
            variants, image_urls = keep_stored_gallery(variants, stored)
        prices = [variant.price_minor for variant in variants if variant.price_minor is not None]
        currency, currency_exponent = self.merge_currency(draft, stored)
        return FrameRecord(
            id=frame_id,
            supplier_id=self.supplier_id,
            code=values[Column.CODE],
            model_name=model_name or self.use_default("model = the code", values[Column.CODE]),
            **classifications,
            lens_width_mm=lens_width_mm,
            bridge_mm=bridge_mm,
            temple_mm=temple_mm,
            price_minor=min(prices, default=None),
            currency=currency,
            currency_exponent=currency_exponent,
            image_urls=image_urls,
            model_url=self.merge_url(
                values, Column.MODEL_FILE, stored.model_url if stored else None
            ),
            variants=variants,
        )

    def merge_currency(
        self, draft: FrameDraft, stored: FrameRecord | None
    ) -> tuple[str | None, int | None]:
        currency = draft.values[Column.CURRENCY]
        if stored and not has_price_column(draft):
            # Stored prices are never relabelled.
            if currency not in (None, stored.currency):
                self.summary.ignored["currency changes without a price column"] += 1
            return stored.currency, stored.currency_exponent
        currency = currency or self.default_currency
        return currency, get_currency_exponent(currency) if currency else None

    def merge_variants(
        self, frame_id: UUID, draft: FrameDraft, stored_variants: Sequence[VariantRecord]
    ) -> list[VariantRecord]:
        variant_drafts = draft.variants
        if stored_variants and not any(Column.COLOUR in values for values in variant_drafts):
            # Without a colour column, the frame's one row applies to each stored colour.
            variant_drafts = [
                variant_drafts[0] | {Column.COLOUR: stored.colour_name}
                for stored in stored_variants
            ]
        if has_price_column(draft):
            # Sheets can differ in columns, and a stored price could be in another currency.
            variant_drafts = [{Column.PRICE: None} | values for values in variant_drafts]
        stored_by_id = {stored.id: stored for stored in stored_variants}
        return [self.merge_variant(frame_id, values, stored_by_id) for values in variant_drafts]

    def merge_variant(
        self, frame_id: UUID, values: Values, stored_by_id: Mapping[UUID, VariantRecord]
    ) -> VariantRecord:
        colour_name = values.get(Column.COLOUR) or self.use_default(
            f"colour = {DEFAULT_COLOUR_NAME}", DEFAULT_COLOUR_NAME
        )
        variant_id = derive_variant_id(frame_id, colour_name)
        stored = stored_by_id.get(variant_id)
        colour = classify_colour(colour_name)
        if colour is UNKNOWN_COLOUR:
            self.summary.defaults["colour family = other"] += 1
        price_minor = values.get(Column.PRICE, stored.price_minor if stored else None)
        if price_minor is None:
            self.summary.defaults["price = on request"] += 1
        return VariantRecord(
            id=variant_id,
            frame_id=frame_id,
            colour_name=colour_name,
            colour_hex=values.get(Column.COLOUR_HEX, stored.colour_hex if stored else None)
            or self.use_default("colour_hex = from the colour name", colour.swatch_hex),
            colour_family=colour.family,
            price_minor=price_minor,
            image_url=self.merge_url(values, Column.IMAGE, stored.image_url if stored else None),
            thumbnail_url=self.merge_url(
                values, Column.IMAGE, stored.thumbnail_url if stored else None, url_index=1
            ),
            texture_url=self.merge_url(
                values, Column.TEXTURE, stored.texture_url if stored else None
            ),
        )

    def merge_url(
        self, values: Values, column: Column, stored_url: str | None, url_index: int = 0
    ) -> str | None:
        if column not in values:
            return stored_url
        return self.asset_urls[values[column]][url_index] if values[column] else None

    def use_default(self, description: str, default: Any) -> Any:
        self.summary.defaults[description] += 1
        return default


def keep_stored_gallery(
    variants: list[VariantRecord], stored: FrameRecord | None
) -> tuple[list[VariantRecord], list[str]]:
    """The gallery shows the first colour, so keep that colour first or drop the gallery."""
    if stored and stored.image_urls:
        gallery_variant_id = stored.variants[0].id
        variants = sorted(variants, key=lambda variant: variant.id != gallery_variant_id)
        if variants[0].id == gallery_variant_id:
            return variants, stored.image_urls
    return variants, []


def has_price_column(draft: FrameDraft) -> bool:
    return any(Column.PRICE in values for values in draft.variants)
