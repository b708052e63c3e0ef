import io
import zlib
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from tests.verification.support import (
    PDF,
    download_file,
    encode_image,
    get_statuses,
    round_trip_image,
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


def build_pdf(stream):
    return b"%PDF-1.7\n1 0 obj\n<< >>\nstream\r\n" + stream + b"\nendstream\nendobj\n%%EOF"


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


def test_refused_file_leaves_the_previous_one(client):
    document_id = upload_file(client).json["id"]

    upload_file(client, HEIC)

    assert download_file(client, document_id).data == PDF


@pytest.mark.parametrize("data", [{"kind": "address"}, {"kind": "selfie"}, {}])
def test_incomplete_form_is_refused(client, data):
    assert client.post("/documents", data=data).json["reason"] == "invalid_input"
    assert get_statuses(client) == {}


@pytest.mark.parametrize("side_length", [8100, 14000])
def test_image_with_too_many_pixels_is_refused(client, side_length):
    content = encode_image(Image.new("1", (side_length, side_length)), "PNG")

    assert upload_file(client, content).json["reason"] == "file_too_complex"


@pytest.mark.parametrize("layer_count", [1, 2])
def test_pdf_that_inflates_past_the_limit_is_refused(client, monkeypatch, layer_count):
    monkeypatch.setattr(inspection, "MAX_INFLATED_PDF_BYTES", 1_000_000)
    stream = bytes(1_000_001)
    for _ in range(layer_count):
        stream = zlib.compress(stream)

    assert upload_file(client, build_pdf(stream)).json["reason"] == "file_too_complex"


def test_pdf_with_compressed_and_jpeg_streams_is_stored_unchanged(client):
    content = build_pdf(zlib.compress(b"BT (Bill) Tj ET")) + build_pdf(JPEG)

    assert download_file(client, upload_file(client, content).json["id"]).data == content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_photo_is_stored_upright_and_without_its_location(client, image_format):
    photo = Image.new("RGB", (80, 40), "white")
    photo.paste("black", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    content = encode_image(photo, image_format, exif=exif, xmp=b"<gps/>", comment="London")

    stored = round_trip_image(client, content)

    assert (stored.size, stored.getpixel((20, 10))) == ((40, 80), (0, 0, 0))
    assert not stored.getexif()
    assert not {"xmp", "comment"} & stored.info.keys()


@pytest.mark.parametrize(
    ("mode", "grey", "image_format"),
    [("I;16", 32768, "PNG"), ("LA", (128, 255), "PNG"), ("CMYK", (0, 0, 0, 127), "JPEG")],
)
def test_scan_keeps_its_grey_level(client, mode, grey, image_format):
    content = encode_image(Image.new(mode, (16, 16), grey), image_format)

    assert round_trip_image(client, content).convert("L").getpixel((8, 8)) == pytest.approx(
        128, abs=2
    )


def test_file_name_loses_direction_marks(client):
    assert upload_file(client, name="účet\u202e.pdf").json["fileName"] == "účet.pdf"


@given(
    content=st.sampled_from([JPEG, PNG, build_pdf(zlib.compress(PDF))]),
    offset=st.integers(0, 700),
    replacement=st.binary(min_size=1, max_size=8),
)
def test_corrupted_file_is_accepted_or_refused(content, offset, replacement):
    corrupted = content[:offset] + replacement + content[offset + len(replacement) :]

    with suppress(RefusalError):
        assert sanitize_file(corrupted).mime in inspection.SIGNATURES


def test_percent_encoded_file_name_is_decoded(client):
    assert upload_file(client, name="%C3%BA%C4%8Det%201.pdf").json["fileName"] == "účet 1.pdf"
