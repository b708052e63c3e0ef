"""Rewrites an uploaded image upright, reduced and without metadata."""

import io

from PIL import ExifTags, Image

MAX_PIXELS = 128_000_000
# A PNG or a progressive JPEG cannot be scaled while it is decoded.
MAX_FULLY_DECODED_PIXELS = 70_000_000
MIN_SCALED_SIDE_LENGTH = 3000
MAX_STORED_SIZE = (4000, 4000)
JPEG_QUALITY = 90
# libjpeg reads a few bytes past the last pixel, so a JPEG without an end marker needs padding.
# Appending the marker instead would make it fill a truncated photo with grey.
END_PADDING = bytes(16)
TRANSPOSES_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

Image.MAX_IMAGE_PIXELS = MAX_PIXELS


def rewrite_image(content: bytes, image_format: str) -> bytes:
    """Return the image to store. Raises DecompressionBombError, or any error if it is corrupt."""
    with Image.open(io.BytesIO(content + END_PADDING), formats=[image_format]) as image:
        is_scalable = image_format == "JPEG" and not image.info.get("progressive")
        if image.width * image.height > (MAX_PIXELS if is_scalable else MAX_FULLY_DECODED_PIXELS):
            raise Image.DecompressionBombError
        divisor = max(max(image.size) // MIN_SCALED_SIDE_LENGTH, 1)
        image.draft(None, (max(image.width // divisor, 1), max(image.height // divisor, 1)))
        pixels = convert_to_rgb(image)
        transpose = find_transpose(image)
    pixels.thumbnail(MAX_STORED_SIZE)
    if transpose is not None:
        pixels = pixels.transpose(transpose)
    pixels.info.clear()
    output = io.BytesIO()
    pixels.save(output, image_format, quality=JPEG_QUALITY)
    return output.getvalue()


def find_transpose(image: Image.Image) -> Image.Transpose | None:
    """Read only the orientation; `ImageOps.exif_transpose` fails on any tag of a wrong type."""
    try:
        return TRANSPOSES_BY_ORIENTATION.get(int(image.getexif()[ExifTags.Base.Orientation]))
    except Exception:  # The tag is missing, or the EXIF block is corrupt.
        return None


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` would clip 16-bit grey levels to 255, which turns a scan white.
        image = image.point(lambda level: level / 256)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")
