"""flask-smorest set-up: JSON naming, request parsing and the one error shape."""

from typing import Any

import flask_smorest
from flask import Flask, Request, Response, current_app, jsonify
from marshmallow import Schema, fields
from sqlalchemy import exc
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest, HTTPException, ServiceUnavailable

BEARER_SCHEME_NAME = "bearerAuth"
DATABASE_RETRY_SECONDS = 5


class CamelCaseSchema(Schema):
    """Maps snake_case attributes to camelCase JSON keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)


class ErrorSchema(Schema):
    code = fields.Integer(required=True, metadata={"description": "HTTP status code."})
    status = fields.String(required=True, metadata={"description": "HTTP status name."})
    message = fields.String(required=True)
    errors = fields.Dict(metadata={"description": "Validation messages by location and field."})


class RequestParser(FlaskParser):
    DEFAULT_VALIDATION_STATUS = 400

    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # The json module raises these for deep nesting and for very long integers.
            raise BadRequest("The request body is not valid JSON.") from error


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = RequestParser()


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema

    def handle_http_exception(self, error: HTTPException) -> Response:
        return build_error_response(error)


def create_api(app: Flask) -> Api:
    api = Api(app, spec_kwargs={"security": [{BEARER_SCHEME_NAME: []}]})
    api.spec.components.security_scheme(
        BEARER_SCHEME_NAME, {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    for error_class in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.register_error_handler(error_class, handle_database_outage)
    return api


def build_error_response(error: HTTPException) -> Response:
    body: dict[str, object] = {
        "code": error.code,
        "status": error.name,
        "message": error.description,
    }
    # webargs attaches its validation messages to the exception as `data`.
    if validation_messages := getattr(error, "data", {}).get("messages"):
        body |= {"message": "The request is invalid.", "errors": validation_messages}
    response = jsonify(body)
    response.status_code = error.code or 500
    response.headers.extend(
        (name, value) for name, value in error.get_headers() if name != "Content-Type"
    )
    return response


def handle_database_outage(error: Exception) -> Response:
    current_app.logger.error("PostgreSQL is unavailable: %s", error)
    return build_error_response(
        ServiceUnavailable("The database is unavailable.", retry_after=DATABASE_RETRY_SECONDS)
    )
