import io
import uuid
from pathlib import Path

import sqlalchemy as sa
from PIL import Image

from tickwire.core.database import db
from tickwire.core.errors import RefusalError
from tickwire.notifications.models import Notification
from tickwire.verification.review import approve_document, reject_document
from tickwire.verification.steps import find_profile

INPUT_DIRECTORY = Path(__file__).parent / "inputs"
PDF = (INPUT_DIRECTORY / "statement.pdf").read_bytes()
PROFILE = {
    "firstName": "Test",
    "lastName": "Client",
    "dob": "1990-01-15",
    "country": "GB",
    "phone": "+442079460000",
    "addressLine": "1 Test Street",
    "city": "London",
    "postcode": "EC1A 1AA",
}


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def put_profile(client, **overrides):
    return client.put("/profile", json=PROFILE | overrides)


def upload_file(client, content=PDF, name="bill.pdf", kind="address"):
    return client.post("/documents", data={"kind": kind, "file": (io.BytesIO(content), name)})


def download_file(client, document_id):
    return client.get(f"/documents/{document_id}/file")


def round_trip_image(client, content):
    document_id = upload_file(client, content).json["id"]
    return Image.open(io.BytesIO(download_file(client, document_id).data))


def submit_file(client, kind="address"):
    put_profile(client)
    document_id = upload_file(client, kind=kind).json["id"]
    client.post(f"/documents/{document_id}/submit")
    return uuid.UUID(document_id)


def approve_file(client, document_id):
    return approve_document(document_id, profile_revision=find_profile(client.user.id).revision)


def reject_file(client, document_id, reason="The bill is too old."):
    revision = find_profile(client.user.id).revision
    return reject_document(document_id, reason, profile_revision=revision)


def get_statuses(client):
    return {item["kind"]: item["status"] for item in client.get("/documents").json["items"]}


def get_refusal_reason(function):
    try:
        function()
    except RefusalError as refusal:
        return refusal.reason
    return None


def list_notifications():
    return db.session.scalars(sa.select(Notification)).all()
