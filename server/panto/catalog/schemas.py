"""The only definition of the catalog's JSON shape."""

from collections.abc import Callable
from datetime import datetime
from typing import Any, Generic, TypeVar

from marshmallow import ValidationError, fields

from panto.api import CamelCaseSchema
from panto.catalog.cursor import format_cursor, format_revision, parse_cursor, parse_revision
from panto.catalog.enums import ColourFamily, FrameType, Gender, Material, RimType, Shape

Position = TypeVar("Position")


class RevisionField(fields.DateTime):
    """A timestamp in UTC with microseconds, whatever the database's time zone is."""

    def _serialize(self, value: datetime | None, attr: str | None, obj: Any, **_: Any) -> Any:
        return value and format_revision(value)


class PositionField(fields.String, Generic[Position]):
    """An opaque string that the server issues and the tablet sends back. Empty means absent."""

    def __init__(
        self,
        format_position: Callable[[Position], str],
        parse_position: Callable[[str], Position],
        **kwargs: Any,
    ) -> None:
        super().__init__(**kwargs)
        self.format_position = format_position
        self.parse_position = parse_position

    def _serialize(self, value: Any, attr: str | None, obj: Any, **_: Any) -> str | None:
        return None if value is None else self.format_position(value)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **_: Any) -> Any:
        try:
            return self.parse_position(value) if value else None
        except ValueError as error:
            raise ValidationError("Not a value that this server issued.") from error


def describe_field(description: str, *, nullable: bool = False) -> dict[str, Any]:
    """Return the options of a documented response field."""
    return {"required": True, "allow_none": nullable, "metadata": {"description": description}}


class SupplierSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    active = fields.Boolean(required=True)
    frame_count = fields.Integer(required=True)
    updated_at = RevisionField(required=True)


class FrameVariantSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    frame_id = fields.UUID(required=True)
    colour_name = fields.String(required=True)
    colour_hex = fields.String(**describe_field("The swatch, as #RRGGBB."))
    colour_family = fields.Enum(ColourFamily, by_value=fields.String, required=True)
    price_minor = fields.Integer(**describe_field("Retail price in minor units.", nullable=True))
    image_url = fields.String(**describe_field("Picture at gallery size.", nullable=True))
    thumbnail_url = fields.String(**describe_field("Picture at grid size.", nullable=True))
    texture_url = fields.String(**describe_field("JPEG or PNG for the model.", nullable=True))


class FrameSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    supplier_id = fields.UUID(required=True)
    model_name = fields.String(required=True)
    code = fields.String(required=True)
    type = fields.Enum(FrameType, by_value=fields.String, required=True)
    gender = fields.Enum(Gender, by_value=fields.String, required=True)
    shape = fields.Enum(Shape, by_value=fields.String, required=True)
    material = fields.Enum(Material, by_value=fields.String, required=True)
    rim_type = fields.Enum(RimType, by_value=fields.String, required=True)
    lens_width_mm = fields.Integer(required=True)
    bridge_mm = fields.Integer(required=True)
    temple_mm = fields.Integer(required=True)
    price_minor = fields.Integer(**describe_field("The lowest variant price.", nullable=True))
    currency = fields.String(**describe_field("ISO 4217 code.", nullable=True))
    currency_exponent = fields.Integer(
        **describe_field("The number of decimals in priceMinor.", nullable=True)
    )
    image_urls = fields.List(
        fields.String(), **describe_field("Extra gallery pictures of the first variant.")
    )
    model_url = fields.String(**describe_field("The GLB model.", nullable=True))
    updated_at = RevisionField(required=True)
    variants = fields.List(
        fields.Nested(FrameVariantSchema), **describe_field("At least one, in file order.")
    )


class SupplierQuerySchema(CamelCaseSchema):
    updated_since = PositionField(
        format_revision,
        parse_revision,
        metadata={"description": "The nextUpdatedSince of the last completed sync."},
    )


class FrameQuerySchema(SupplierQuerySchema):
    cursor = PositionField(
        format_cursor,
        parse_cursor,
        metadata={"description": "The nextCursor of the previous page. Overrides updatedSince."},
    )


class PageSchema(CamelCaseSchema):
    reset_required = fields.Boolean(
        **describe_field("The server does not know the position, so this is a full first page.")
    )


class SupplierPageSchema(PageSchema):
    suppliers = fields.List(fields.Nested(SupplierSchema), required=True)
    next_updated_since = PositionField(
        format_revision, parse_revision, **describe_field("Opaque position for the next sync.")
    )


class FramePageSchema(PageSchema):
    frames = fields.List(fields.Nested(FrameSchema), required=True)
    removed_ids = fields.List(fields.UUID(), required=True)
    next_cursor = PositionField(
        format_cursor, parse_cursor, **describe_field("Null on the last page.", nullable=True)
    )
    next_updated_since = PositionField(
        format_revision,
        parse_revision,
        **describe_field("Opaque position for the next sync. Set on the last page.", nullable=True),
    )
