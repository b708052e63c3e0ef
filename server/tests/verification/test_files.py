import io
import tempfile
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from tests.verification.support import (
    PDF,
    download_file,
    encode_image,
    get_statuses,
    upload_file,
)
from tickwire.core.errors import RefusalError
from tickwire.verification import inspection
from tickwire.verification.inspection import MAX_FILE_BYTES, sanitize_file

JPEG = encode_image(Image.linear_gradient("L").convert("RGB"))
PNG = encode_image(Image.linear_gradient("L"), "PNG")
HEIC = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


class CountingStream(io.BytesIO):
    read_byte_count = 0

    def readinto(self, buffer):
        byte_count = super().readinto(buffer)
        self.read_byte_count += byte_count
        return byte_count


@pytest.mark.parametrize(
    ("content", "expected_mime"),
    [(JPEG, "image/jpeg"), (PNG, "image/png"), (PDF, "application/pdf")],
    ids=["jpeg", "png", "pdf"],
)
def test_type_comes_from_the_bytes_not_the_name(client, content, expected_mime):
    assert upload_file(client, content, "scan.txt").json["mime"] == expected_mime


@pytest.mark.parametrize("content", [HEIC, b"<html></html>", b""], ids=["heic", "html", "empty"])
def test_other_content_named_jpg_is_refused_with_the_allowed_types(client, content):
    refusal = upload_file(client, content, "photo.jpg").json

    assert refusal["reason"] == "unsupported_file_type"
    assert "JPEG, PNG or PDF" in refusal["message"]


@pytest.mark.parametrize("content", [JPEG, PNG, PDF], ids=["jpeg", "png", "pdf"])
def test_truncated_file_is_refused(client, content):
    assert upload_file(client, content[: len(content) // 2]).json["reason"] == "file_damaged"


def test_file_of_exactly_10_mb_is_accepted(client):
    assert upload_file(client, PDF.ljust(MAX_FILE_BYTES)).json["sizeBytes"] == MAX_FILE_BYTES


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 11 * 1024 * 1024])
def test_larger_file_is_refused(client, size_bytes):
    response = upload_file(client, PDF.ljust(size_bytes))

    assert (response.status_code, response.json["reason"]) == (413, "file_too_large")


def test_oversized_body_is_not_read(client):
    body = CountingStream(bytes(11 * 1024 * 1024))

    response = client.post(
        "/documents", input_stream=body, content_type="multipart/form-data; boundary=b"
    )

    assert (response.status_code, body.read_byte_count) == (413, 0)


def test_large_upload_creates_no_temporary_file(client, monkeypatch, tmp_path):
    boundary, body = encode_multipart(
        {"kind": "address", "file": FileStorage(io.BytesIO(PDF.ljust(1_000_000)), "bill.pdf")}
    )
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "missing"))

    response = client.post(
        "/documents", data=body, content_type=f"multipart/form-data; boundary={boundary}"
    )

    assert response.status_code == 201


def test_refused_file_leaves_the_previous_one(client):
    document_id = upload_file(client).json["id"]

    upload_file(client, HEIC)

    assert download_file(client, document_id).data == PDF


@pytest.mark.parametrize("data", [{"kind": "address"}, {"kind": "selfie"}, {}])
def test_incomplete_form_is_refused(client, data):
    assert client.post("/documents", data=data).json["reason"] == "invalid_input"
    assert get_statuses(client) == {}


def test_file_name_loses_direction_marks(client):
    assert upload_file(client, name="účet\u202e.pdf").json["fileName"] == "účet.pdf"


@given(
    content=st.sampled_from([JPEG, PNG, PDF]),
    offset=st.integers(0, 700),
    replacement=st.binary(min_size=1, max_size=8),
)
def test_corrupted_file_is_accepted_or_refused(content, offset, replacement):
    corrupted = content[:offset] + replacement + content[offset + len(replacement) :]

    with suppress(RefusalError):
        assert sanitize_file(corrupted).mime in inspection.ALLOWED_MIMES


def test_percent_encoded_file_name_is_decoded(client):
    assert upload_file(client, name="%C3%BA%C4%8Det%201.pdf").json["fileName"] == "účet 1.pdf"
