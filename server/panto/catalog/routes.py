from datetime import datetime

from flask import Response, current_app, send_from_directory
from flask_jwt_extended import jwt_required
from werkzeug.exceptions import NotFound

from panto.api import Blueprint
from panto.catalog import pages, schemas, storage
from panto.catalog.cursor import Cursor

blueprint = Blueprint("catalog", __name__, description="The shared frame catalog")

FILE_CONTENT = {
    media_type: {"schema": {"type": "string", "format": "binary"}}
    for media_type in storage.MEDIA_TYPES.values()
}


@blueprint.get("/suppliers")
@jwt_required()
@blueprint.doc(operationId="listSuppliers")
@blueprint.arguments(schemas.SupplierQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.SupplierPageSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
def list_suppliers(updated_since: datetime | None = None) -> pages.SupplierPage:
    """List the suppliers that changed after updatedSince."""
    return pages.read_supplier_page(updated_since)


@blueprint.get("/frames")
@jwt_required()
@blueprint.doc(operationId="listFrames")
@blueprint.arguments(schemas.FrameQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.FramePageSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
def list_frames(updated_since: datetime | None = None, cursor: Cursor | None = None) -> Response:
    """List one page of the frames that changed or were removed after updatedSince."""
    page = pages.read_frame_page(updated_since, cursor, current_app.config["FRAME_PAGE_SIZE"])
    return Response(pages.serialize_frame_page(page), mimetype="application/json")


@blueprint.get(f"{storage.FILE_URL_PREFIX}<file_name>")
@jwt_required()
@blueprint.doc(
    operationId="getFile", responses={200: {"description": "OK", "content": FILE_CONTENT}}
)
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(404, "NOT_FOUND")
def get_file(file_name: str) -> Response:
    """Download a picture, texture or model. The content of a name never changes."""
    match = storage.FILE_NAME_PATTERN.fullmatch(file_name)
    if match is None:
        raise NotFound
    response = send_from_directory(
        storage.get_asset_directory(),
        file_name,
        mimetype=storage.MEDIA_TYPES[match["extension"]],
        etag=file_name,
    )
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response
