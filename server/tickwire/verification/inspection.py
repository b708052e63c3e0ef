"""Judges an uploaded file by its bytes, and rewrites an image upright and without metadata."""

import io
import zlib
from contextlib import suppress
from dataclasses import dataclass
from http import HTTPStatus

from PIL import Image, ImageOps

from tickwire.core.errors import RefusalError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 64_000_000
MAX_STORED_IMAGE_SIZE = (4000, 4000)
MAX_INFLATED_PDF_BYTES = 256 * 1024 * 1024
INFLATE_CHUNK_BYTES = 16 * 1024
JPEG_QUALITY = 90

JPEG_MIME, PNG_MIME, PDF_MIME = "image/jpeg", "image/png", "application/pdf"
SIGNATURES = {JPEG_MIME: b"\xff\xd8\xff", PNG_MIME: b"\x89PNG\r\n\x1a\n", PDF_MIME: b"%PDF-"}
IMAGE_FORMATS = {JPEG_MIME: "JPEG", PNG_MIME: "PNG"}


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


class DecompressionBombError(RefusalError):
    def __init__(self, limit: str) -> None:
        super().__init__("file_too_complex", f"file decompresses to more than {limit}.")


class DamagedFileError(RefusalError):
    def __init__(self, mime: str) -> None:
        super().__init__("file_damaged", f"file is a truncated or corrupt {mime}.")


def sanitize_file(content: bytes) -> DocumentFile:
    """Return what is stored for the upload `content`, or raise a `RefusalError`."""
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    mime = detect_mime(content)
    if mime == PDF_MIME:
        check_pdf(content)
        return DocumentFile(mime, content)
    try:
        return DocumentFile(mime, rewrite_image(content, IMAGE_FORMATS[mime]))
    except Image.DecompressionBombError as error:
        raise DecompressionBombError(f"{MAX_IMAGE_PIXELS} pixels") from error
    except Exception as error:  # Pillow's decoders raise many unrelated types on corrupt input.
        raise DamagedFileError(mime) from error


def detect_mime(content: bytes) -> str:
    for mime, signature in SIGNATURES.items():
        if content.startswith(signature):
            return mime
    raise RefusalError(
        "unsupported_file_type",
        "file must be a JPEG, PNG or PDF.",
        details={"allowedTypes": list(SIGNATURES)},
    )


def rewrite_image(content: bytes, image_format: str) -> bytes:
    with Image.open(io.BytesIO(content), formats=[image_format]) as image:
        # Only the header has been read so far.
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        ImageOps.exif_transpose(image, in_place=True)
        pixels = convert_to_rgb(image)
    pixels.thumbnail(MAX_STORED_IMAGE_SIZE)
    pixels.info.clear()
    output = io.BytesIO()
    pixels.save(output, image_format, quality=JPEG_QUALITY)
    return output.getvalue()


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` would clip 16-bit grey levels to 255, which turns a scan white.
        image = image.point(lambda level: level / 256)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def check_pdf(content: bytes) -> None:
    """The server never renders a PDF; the size limit protects the reviewer's browser."""
    if b"%%EOF" not in content:
        raise DamagedFileError(PDF_MIME)
    remaining_bytes = MAX_INFLATED_PDF_BYTES
    for section in content.split(b"endstream"):
        stream = section.partition(b"stream")[2].lstrip()
        # A stream may list the Flate filter several times.
        while stream := inflate_stream(stream, remaining_bytes):
            remaining_bytes -= len(stream)


def inflate_stream(stream: bytes, max_bytes: int) -> bytes:
    """Inflate `stream` up to its first error; a viewer also reads that far."""
    decompressor, inflated = zlib.decompressobj(), io.BytesIO()
    with suppress(zlib.error):
        for offset in range(0, len(stream), INFLATE_CHUNK_BYTES):
            inflated.write(decompressor.decompress(stream[offset : offset + INFLATE_CHUNK_BYTES]))
            if inflated.tell() > max_bytes:
                raise DecompressionBombError(f"{MAX_INFLATED_PDF_BYTES} bytes")
            if decompressor.eof:
                break
    return inflated.getvalue()
