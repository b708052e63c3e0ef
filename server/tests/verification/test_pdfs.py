import io
import zlib
from functools import partial

import pikepdf
import pytest

from tests.verification.support import INPUT_DIRECTORY, PDF, get_refusal_reason, upload_file
from tickwire.verification import inspection
from tickwire.verification.inspection import DocumentFile, sanitize_file

MAX_DECODED_BYTES = 1_000_000
FLATE = "/FlateDecode"
OVERSIZED_STREAM = zlib.compress(bytes(MAX_DECODED_BYTES + 1))


def build_pdf(*streams, **save_options):
    """Return a PDF with a page for each of `streams`, a pair of bytes and filter names."""
    pdf, output = pikepdf.new(), io.BytesIO()
    for data, filter_names in streams:
        filters = [pikepdf.Name(name) for name in filter_names]
        pdf.add_blank_page().Contents = pdf.make_stream(data, Filter=filters)
    pdf.save(output, compress_streams=False, **save_options)
    return output.getvalue()


def get_file_refusal_reason(content):
    return get_refusal_reason(partial(sanitize_file, content))


@pytest.mark.parametrize(
    "file_name",
    [
        "statement_leading_bom.pdf",
        "statement_leading_newline.pdf",
        "statement_short_end_marker.pdf",
        "statement_owner_password_only.pdf",
    ],
)
def test_pdf_that_viewers_open_is_stored_unchanged(file_name):
    content = (INPUT_DIRECTORY / file_name).read_bytes()

    assert sanitize_file(content) == DocumentFile("application/pdf", content)


def test_pdf_with_a_user_password_is_refused_naming_the_password(client):
    content = (INPUT_DIRECTORY / "statement_user_password.pdf").read_bytes()

    refusal = upload_file(client, content).json

    assert refusal["reason"] == "file_password_protected"
    assert "password" in refusal["message"]


@pytest.mark.parametrize(
    "stream",
    [(zlib.compress(b"BT ET"), [FLATE]), (b"\xff\xd8", ["/DCTDecode"]), (b"corrupt", [FLATE])],
    ids=["flate", "jpeg", "corrupt"],
)
def test_pdf_with_a_small_stream_is_accepted(stream):
    assert get_file_refusal_reason(build_pdf(stream)) is None


@pytest.mark.parametrize("content", [b"%PDF-1.7\n%%EOF\n", build_pdf()], ids=["markers", "catalog"])
def test_pdf_without_pages_is_refused(content):
    assert get_file_refusal_reason(content) == "file_damaged"


def test_pdf_that_is_truncated_after_its_first_trailer_is_refused():
    content = PDF + b"4 0 obj\n<<>>\nendobj\n5 0 obj\n<</Length 900>>\nstream\nq Q"

    assert get_file_refusal_reason(content) == "file_damaged"


@pytest.mark.parametrize(
    "content",
    [
        build_pdf((OVERSIZED_STREAM, [FLATE])),
        build_pdf((zlib.compress(OVERSIZED_STREAM), [FLATE, FLATE])),
        build_pdf((OVERSIZED_STREAM, [FLATE, "/DCTDecode"])),
        build_pdf((OVERSIZED_STREAM, [FLATE]), encryption=pikepdf.Encryption(owner="owner")),
        build_pdf(*[(zlib.compress(bytes(MAX_DECODED_BYTES // 2)), [FLATE])] * 3),
        build_pdf((b"\x81\x00" * 10_000, ["/RunLengthDecode"])),
    ],
    ids=["flate", "nested", "before_jpeg", "encrypted", "sum", "run_length"],
)
def test_pdf_that_decodes_past_the_limit_is_refused(monkeypatch, content):
    monkeypatch.setattr(inspection, "MAX_DECODED_PDF_BYTES", MAX_DECODED_BYTES)

    assert get_file_refusal_reason(content) == "file_too_complex"


def test_pdf_that_exceeds_the_timeout_is_refused(monkeypatch):
    monkeypatch.setattr(inspection, "PDF_TIMEOUT_SECONDS", 0.001)

    assert get_file_refusal_reason(PDF) == "file_too_complex"
