import io
import uuid
from typing import Any
from urllib.parse import unquote

from flask import Response, request
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge
from werkzeug.formparser import FormDataParser

from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.auth.rate_limits import limiter
from tickwire.core.api.errors import ErrorResponse, render_refusal
from tickwire.core.api.pagination import Page
from tickwire.core.database import atomic
from tickwire.verification import documents, storage
from tickwire.verification.document_schemas import (
    DocumentPageSchema,
    DocumentSchema,
    UploadFileSchema,
    UploadFormSchema,
)
from tickwire.verification.inspection import ALLOWED_MIMES, MAX_FILE_BYTES, FileTooLargeError
from tickwire.verification.models import Document, DocumentKind
from tickwire.verification.steps import get_current_documents

MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_RATE_LIMIT = "60 per hour"

blueprint = PrivateBlueprint("documents", __name__)


class InMemoryFormDataParser(FormDataParser):
    """Keeps files in memory; the default writes one over 500 KB to disk, unencrypted."""

    def __init__(self, **options: Any) -> None:
        options["stream_factory"] = lambda **_: io.BytesIO()
        super().__init__(**options)


@blueprint.before_request
@atomic()  # Ends authentication's transaction, whose connection a slow upload would hold.
def prepare_for_upload() -> None:
    """Limit the body, which Werkzeug then refuses by its Content-Length without reading it."""
    request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    request.form_data_parser_class = InMemoryFormDataParser


@blueprint.errorhandler(RequestEntityTooLarge)
def render_file_too_large(error: RequestEntityTooLarge) -> ErrorResponse:
    return render_refusal(FileTooLargeError())


@blueprint.get("/documents")
@blueprint.response(200, DocumentPageSchema)
def list_documents() -> Page[Document]:
    """List the current document of each kind."""
    return Page(list(get_current_documents(get_current_user().id).values()))


@blueprint.post("/documents")
@limiter.limit(UPLOAD_RATE_LIMIT)
@blueprint.arguments(UploadFormSchema, location="form", as_kwargs=True)
@blueprint.arguments(UploadFileSchema, location="files", as_kwargs=True)
@blueprint.response(201, DocumentSchema)
def upload_document(kind: DocumentKind, file: FileStorage) -> Document:
    """Upload a JPEG, PNG or PDF of at most 10 MB. It replaces an uploaded or rejected one."""
    # React Native percent-encodes the name of a file part.
    file_name = unquote(file.filename or "")
    return documents.upload_document(get_current_user().id, kind, file_name, file.read())


@blueprint.post("/documents/<uuid:document_id>/submit")
@blueprint.response(200, DocumentSchema)
def submit_document(document_id: uuid.UUID) -> Document:
    """Send an uploaded document for review."""
    return documents.submit_document(get_current_user().id, document_id)


@blueprint.get("/documents/<uuid:document_id>/file")
@blueprint.doc(
    responses={200: {"description": "The file", "content": {mime: {} for mime in ALLOWED_MIMES}}}
)
def download_document(document_id: uuid.UUID) -> Response:
    """Download the file of one of the user's own documents."""
    with atomic():
        document = documents.get_own_document(get_current_user().id, document_id)
    response = Response(storage.read_file(document.id), mimetype=document.mime)
    response.headers["Content-Disposition"] = "attachment"
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
