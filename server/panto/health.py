"""The health check for load balancers and monitoring."""

from marshmallow import Schema, fields
from sqlalchemy import select

from panto.api import Blueprint, ErrorSchema
from panto.database import db

blueprint = Blueprint("health", __name__, description="Monitoring")


class HealthSchema(Schema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth", security=[])
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, schema=ErrorSchema, description="PostgreSQL is unavailable.")
def get_health() -> dict[str, str]:
    """Report whether the server can reach its database."""
    db.session.execute(select(1))
    return {"status": "ok"}
