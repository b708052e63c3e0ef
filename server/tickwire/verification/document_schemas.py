from flask_smorest.fields import Upload
from marshmallow import EXCLUDE, fields

from tickwire.core.api.pagination import create_page_schema
from tickwire.core.api.schemas import ApiSchema, TimeField
from tickwire.verification.models import DocumentKind, DocumentStatus


class DocumentSchema(ApiSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(DocumentKind, by_value=True, required=True)
    status = fields.Enum(DocumentStatus, by_value=True, required=True)
    file_uri = fields.Function(
        lambda document: f"/api/documents/{document.id}/file",
        required=True,
        metadata={"type": "string"},
    )
    file_name = fields.String(required=True)
    mime = fields.String(required=True)
    size_bytes = fields.Integer(required=True)
    reason = fields.String(required=True, allow_none=True)
    updated_at = TimeField(required=True)


DocumentPageSchema = create_page_schema(DocumentSchema)


class UploadFormSchema(ApiSchema):
    class Meta:
        unknown = EXCLUDE

    kind = fields.Enum(DocumentKind, by_value=True, required=True)


class UploadFileSchema(ApiSchema):
    file = Upload(required=True)
