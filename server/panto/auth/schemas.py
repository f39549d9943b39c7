from marshmallow import EXCLUDE, ValidationError, fields, validate

from panto.api import CamelCaseSchema
from panto.text import has_invalid_character

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 256
MAX_DEVICE_VALUE_LENGTH = 200


def validate_characters(text: str) -> None:
    if has_invalid_character(text):
        raise ValidationError("Must not contain control characters.")


def create_text_field(max_length: int, *, required: bool = False) -> fields.String:
    return fields.String(
        required=required, validate=[validate.Length(max=max_length), validate_characters]
    )


class DeviceSchema(CamelCaseSchema):
    class Meta:
        unknown = EXCLUDE

    model = create_text_field(MAX_DEVICE_VALUE_LENGTH)
    system_name = create_text_field(MAX_DEVICE_VALUE_LENGTH)
    system_version = create_text_field(MAX_DEVICE_VALUE_LENGTH)
    app_version = create_text_field(MAX_DEVICE_VALUE_LENGTH)


class SignInRequestSchema(CamelCaseSchema):
    class Meta:
        unknown = EXCLUDE

    email = create_text_field(MAX_EMAIL_LENGTH, required=True)
    password = create_text_field(MAX_PASSWORD_LENGTH, required=True)
    device = fields.Nested(DeviceSchema)


class SignInResponseSchema(CamelCaseSchema):
    token = fields.String(required=True)
    user_id = fields.UUID(required=True)
