import uuid
from urllib.parse import unquote

from flask import Response, request
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.auth.rate_limits import limiter
from tickwire.core.api.errors import ErrorResponse, render_refusal
from tickwire.core.api.pagination import Page
from tickwire.core.database import db
from tickwire.verification import documents
from tickwire.verification.inspection import MAX_FILE_BYTES, SIGNATURES, FileTooLargeError
from tickwire.verification.models import Document, DocumentKind
from tickwire.verification.schemas import (
    DocumentPageSchema,
    DocumentSchema,
    UploadFileSchema,
    UploadFormSchema,
)
from tickwire.verification.steps import get_current_documents

MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_RATE_LIMIT = "60 per hour"

blueprint = PrivateBlueprint("documents", __name__)


@blueprint.before_request
def prepare_for_upload() -> None:
    """Werkzeug refuses a longer Content-Length before it reads any of the body."""
    request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    # Returns the connection that authentication used, which a slow upload would hold for minutes.
    db.session.commit()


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
    responses={200: {"description": "The file", "content": {mime: {} for mime in SIGNATURES}}}
)
def download_document(document_id: uuid.UUID) -> Response:
    """Download the file of one of the user's own documents."""
    document = documents.get_own_document(get_current_user().id, document_id)
    response = Response(documents.read_document_file(document), mimetype=document.mime)
    response.headers["Content-Disposition"] = "attachment"
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
