"""A program that reads the PDF on its standard input and reports a `PdfResult` as exit status.

It runs as a child process because qpdf holds the GIL and does not bound every decoder's memory.
Its argument is the maximum number of bytes to which all streams together may decode.
"""

import io
import resource
import sys
from contextlib import suppress
from enum import IntEnum
from itertools import takewhile

import pikepdf

MAX_ADDRESS_SPACE_BYTES = 1024**3
COMPRESSION_FILTERS = {
    *("/FlateDecode", "/LZWDecode", "/RunLengthDecode", "/ASCII85Decode", "/ASCIIHexDecode"),
    *("/Fl", "/LZW", "/RL", "/A85", "/AHx", "/Crypt"),
}
MEMORY_ERROR_TEXTS = ("memory limit exceeded", "bad_alloc")


class PdfResult(IntEnum):
    READABLE = 0
    DAMAGED = 10
    PASSWORD_PROTECTED = 11
    TOO_COMPLEX = 12


def measure_stream(stream: pikepdf.Stream) -> int:
    """Return the size of `stream` after its compression filters; image codecs are not run."""
    filters = stream.get("/Filter", pikepdf.Array()).wrap_in_array()
    stream.Filter = pikepdf.Array(takewhile(lambda name: str(name) in COMPRESSION_FILTERS, filters))
    stream.DecodeParms = pikepdf.Array()
    return len(memoryview(stream.get_stream_buffer(pikepdf.StreamDecodeLevel.specialized)))


def read_pdf(content: bytes, max_decoded_bytes: int) -> PdfResult:
    pikepdf.settings.set_qpdf_limits(flate_max_memory=max_decoded_bytes)
    with pikepdf.open(io.BytesIO(content)) as pdf:
        decoded_bytes = 0
        for stream in (value for value in pdf.objects if isinstance(value, pikepdf.Stream)):
            problems = []
            try:
                decoded_bytes += measure_stream(stream)
            except (pikepdf.PikepdfError, RuntimeError) as error:
                # Viewers display a PDF that has a corrupt stream.
                problems = [str(error), *pdf.get_warnings()]
            is_out_of_memory = any(text in str(problems) for text in MEMORY_ERROR_TEXTS)
            if is_out_of_memory or decoded_bytes > max_decoded_bytes:
                return PdfResult.TOO_COMPLEX
        return PdfResult.READABLE if len(pdf.pages) > 0 else PdfResult.DAMAGED


def main() -> PdfResult:
    with suppress(ValueError):  # macOS rejects this limit.
        resource.setrlimit(resource.RLIMIT_AS, (MAX_ADDRESS_SPACE_BYTES, MAX_ADDRESS_SPACE_BYTES))
    try:
        return read_pdf(sys.stdin.buffer.read(), int(sys.argv[1]))
    except pikepdf.PasswordError:
        return PdfResult.PASSWORD_PROTECTED
    except MemoryError:
        return PdfResult.TOO_COMPLEX
    except Exception:  # pikepdf raises many unrelated types on corrupt input.
        return PdfResult.DAMAGED


if __name__ == "__main__":
    sys.exit(main())
