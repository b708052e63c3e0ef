"""Checks an uploaded file by its bytes, without blocking the api's event loop."""

import subprocess
import sys
import threading
from dataclasses import dataclass
from http import HTTPStatus

import gevent
from PIL import Image

from tickwire.core.errors import RefusalError
from tickwire.verification import pdf_reader
from tickwire.verification.images import rewrite_image
from tickwire.verification.pdf_reader import PdfResult

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_DECODED_PDF_BYTES = 256 * 1024 * 1024
MAX_PDF_HEADER_OFFSET = 1024
PDF_TIMEOUT_SECONDS = 10

JPEG_MIME, PNG_MIME, PDF_MIME = "image/jpeg", "image/png", "application/pdf"
ALLOWED_MIMES = [JPEG_MIME, PNG_MIME, PDF_MIME]
IMAGE_FORMATS = {JPEG_MIME: "JPEG", PNG_MIME: "PNG"}

# Decoding the largest allowed PNG takes about 600 MB.
decoding_semaphore = threading.BoundedSemaphore(2)


@dataclass(frozen=True)
class DocumentFile:
    mime: str
    content: bytes


class FileTooLargeError(RefusalError):
    def __init__(self) -> None:
        super().__init__(
            "file_too_large",
            f"file is larger than 10 MB ({MAX_FILE_BYTES} bytes).",
            status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        )


class ComplexFileError(RefusalError):
    def __init__(self, mime: str) -> None:
        super().__init__("file_too_complex", f"file exceeds the decoding limits of {mime}.")


class DamagedFileError(RefusalError):
    def __init__(self, mime: str) -> None:
        super().__init__("file_damaged", f"file is a truncated or corrupt {mime}.")


def sanitize_file(content: bytes) -> DocumentFile:
    """Return what is stored for the upload `content`, or raise a `RefusalError`."""
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    mime = detect_mime(content)
    with decoding_semaphore:
        if mime == PDF_MIME:
            check_pdf(content)
            return DocumentFile(mime, content)
        result = gevent.get_hub().threadpool.apply(rewrite_or_refuse_image, (content, mime))
    if isinstance(result, RefusalError):
        raise result
    return DocumentFile(mime, result)


def detect_mime(content: bytes) -> str:
    if content.startswith(b"\xff\xd8\xff"):
        return JPEG_MIME
    if content.startswith(b"\x89PNG\r\n\x1a\n"):
        return PNG_MIME
    if b"%PDF-" in content[:MAX_PDF_HEADER_OFFSET]:
        return PDF_MIME
    raise RefusalError(
        "unsupported_file_type",
        "file must be a JPEG, PNG or PDF.",
        details={"allowedTypes": ALLOWED_MIMES},
    )


def rewrite_or_refuse_image(content: bytes, mime: str) -> bytes | RefusalError:
    """Return the image or the refusal; gevent logs a traceback if its thread raises one."""
    try:
        return rewrite_image(content, IMAGE_FORMATS[mime])
    except Image.DecompressionBombError:
        return ComplexFileError(mime)
    except Exception:  # Pillow's decoders raise many unrelated types on corrupt input.
        return DamagedFileError(mime)


def run_pdf_reader(content: bytes) -> PdfResult:
    command = [sys.executable, "-P", pdf_reader.__file__, str(MAX_DECODED_PDF_BYTES)]
    try:
        process = subprocess.run(command, input=content, timeout=PDF_TIMEOUT_SECONDS, check=False)
    except subprocess.TimeoutExpired:
        return PdfResult.TOO_COMPLEX
    is_killed = process.returncode < 0
    return PdfResult.TOO_COMPLEX if is_killed else PdfResult(process.returncode)


def check_pdf(content: bytes) -> None:
    """Refuse a PDF that the reviewer's browser could not display whole."""
    # qpdf recovers the first pages of a truncated file, which ends before its last trailer.
    if max(content.rfind(b"startxref"), content.rfind(b"%%EOF")) < content.rfind(b"endobj"):
        raise DamagedFileError(PDF_MIME)
    match run_pdf_reader(content):
        case PdfResult.DAMAGED:
            raise DamagedFileError(PDF_MIME)
        case PdfResult.TOO_COMPLEX:
            raise ComplexFileError(PDF_MIME)
        case PdfResult.PASSWORD_PROTECTED:
            raise RefusalError("file_password_protected", "file is a PDF that needs a password.")
