"""Routes of the dev api with which end-to-end tests skip or play the review."""

from flask import Blueprint, abort, request

from tickwire.auth.service import upsert_user
from tickwire.verification.models import DocumentKind
from tickwire.verification.review import approve_document, reject_document
from tickwire.verification.steps import find_profile, get_current_documents
from tickwire_dev.google import get_test_identity
from tickwire_dev.verification.clients import create_verified_user

blueprint = Blueprint("dev_verification", __name__, url_prefix="/dev")


@blueprint.post("/verified-users")
def verify_user() -> dict[str, str]:
    return {"id": str(create_verified_user(request.get_json()["email"]).id)}


@blueprint.post("/document-decisions")
def decide_document() -> dict[str, str]:
    """Reject the document of `email` and `kind` if the body has a `reason`; else approve it."""
    body = request.get_json()
    user = upsert_user(get_test_identity(body["email"]))
    document = get_current_documents(user.id).get(DocumentKind(body["kind"])) or abort(404)
    profile = find_profile(user.id) or abort(404)
    if "reason" in body:
        reject_document(document.id, body["reason"], profile_revision=profile.revision)
    else:
        approve_document(document.id, profile_revision=profile.revision)
    return {"status": document.status}
