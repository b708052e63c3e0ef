"""Test clients at each stage of verification, created through the real services."""

import io
import uuid
from datetime import date
from functools import cache

import sqlalchemy as sa
from PIL import Image, ImageDraw

from tickwire.auth.models import User
from tickwire.auth.service import upsert_user
from tickwire.core.database import atomic, db
from tickwire.notifications.models import Notification
from tickwire.verification.documents import submit_document, upload_document
from tickwire.verification.models import Document, DocumentKind
from tickwire.verification.profiles import PersonalDetails, save_profile
from tickwire.verification.review import approve_document
from tickwire.verification.steps import find_profile, get_current_documents
from tickwire_dev.google import get_test_identity

TEST_DETAILS = PersonalDetails(
    first_name="Test",
    last_name="Client",
    dob=date(1990, 1, 15),
    country="GB",
    phone="+442079460000",
    address_line="1 Test Street",
    city="London",
    postcode="EC1A 1AA",
)


@cache
def draw_specimen(kind: DocumentKind) -> bytes:
    image = Image.new("RGB", (640, 400), "ivory")
    text = f"SPECIMEN\nProof of {kind}\n{TEST_DETAILS.first_name} {TEST_DETAILS.last_name}"
    ImageDraw.Draw(image).multiline_text((48, 96), text, fill="black", font_size=48, spacing=20)
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


def submit_specimen(user_id: uuid.UUID, kind: DocumentKind) -> Document:
    """Put a document in the review queue, saving a test profile first if the user has none."""
    if find_profile(user_id) is None:
        save_profile(user_id, TEST_DETAILS)
    document = upload_document(user_id, kind, f"{kind}.jpg", draw_specimen(kind))
    return submit_document(user_id, document.id)


def create_verified_user(email: str) -> User:
    """Give the user a profile and an approved document of each kind that they lack."""
    user = upsert_user(get_test_identity(email))
    profile = find_profile(user.id) or save_profile(user.id, TEST_DETAILS)
    for kind in DocumentKind:
        if kind not in get_current_documents(user.id):
            approve_document(submit_specimen(user.id, kind).id, profile_revision=profile.revision)
    # The approvals are set-up, so their pushes and mails are not delivered.
    with atomic():
        db.session.execute(sa.delete(Notification).filter_by(user_id=user.id, link="/verification"))
    return user
