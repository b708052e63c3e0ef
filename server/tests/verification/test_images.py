import io
import subprocess
import sys

import pytest
from PIL import ExifTags, Image, ImageOps

from tests.verification.support import INPUT_DIRECTORY, encode_image, round_trip_image, upload_file
from tickwire.verification import images
from tickwire.verification.inspection import sanitize_file

# The kernel's high-water mark; `ru_maxrss` would include that of the parent process.
PEAK_MEMORY_PROGRAM = """
import runpy, sys
runpy.run_path(sys.argv[1])["rewrite_image"](sys.stdin.buffer.read(), "JPEG")
print(next(line for line in open("/proc/self/status") if "VmHWM" in line).split()[1])
"""


def sanitize_image(content):
    return Image.open(io.BytesIO(sanitize_file(content).content))


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    return exif


@pytest.mark.parametrize("orientation", range(1, 9))
def test_image_is_stored_upright(orientation):
    photo = Image.frombytes("RGB", (3, 2), bytes(range(18)))
    content = encode_image(photo, "PNG", exif=create_exif(orientation))

    expected = ImageOps.exif_transpose(Image.open(io.BytesIO(content)))
    assert sanitize_image(content).tobytes() == expected.tobytes()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_image_is_stored_without_metadata(client, image_format):
    options = {"exif": create_exif(6), "xmp": b"<gps/>", "comment": "London"}
    content = encode_image(Image.new("RGB", (80, 40)), image_format, **options)

    stored = round_trip_image(client, content)

    assert not stored.getexif()
    assert not {"xmp", "comment"} & stored.info.keys()


@pytest.mark.parametrize(
    ("file_name", "expected_size"),
    [
        ("photo_exif_gps_altitude_ref_as_text.jpg", (80, 120)),
        ("photo_exif_resolution_as_text.jpg", (80, 120)),
        ("photo_without_end_marker.jpg", (120, 80)),
    ],
)
def test_photo_with_a_harmless_defect_is_stored_upright(file_name, expected_size):
    assert sanitize_image((INPUT_DIRECTORY / file_name).read_bytes()).size == expected_size


def test_photo_with_a_corrupt_exif_block_is_accepted():
    content = encode_image(Image.new("RGB", (80, 40)), exif=b"Exif\x00\x00not a TIFF header")

    assert sanitize_image(content).size == (80, 40)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((9248, 6936), (4000, 3000)), ((12000, 9000), (3000, 2250))],
    ids=["64_megapixels", "108_megapixels"],
)
def test_large_photo_is_reduced(size, expected_size):
    assert sanitize_image(encode_image(Image.new("L", size))).size == expected_size


@pytest.mark.skipif(sys.platform != "linux", reason="Reads /proc/self/status")
def test_108_megapixel_photo_is_decoded_in_under_150_mb():
    command = [sys.executable, "-c", PEAK_MEMORY_PROGRAM, images.__file__]
    content = encode_image(Image.new("L", (12000, 9000)))

    peak_kilobytes = int(subprocess.check_output(command, input=content))

    assert peak_kilobytes < 150 * 1024


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize(
    ("side_length", "options"),
    [(8400, {"image_format": "PNG"}), (8400, {"progressive": True}), (11400, {})],
    ids=["png", "progressive_jpeg", "jpeg"],
)
def test_image_with_too_many_pixels_is_refused(client, side_length, options):
    content = encode_image(Image.new("1", (side_length, side_length)), **options)

    assert upload_file(client, content).json["reason"] == "file_too_complex"


@pytest.mark.parametrize(
    ("mode", "grey", "image_format"),
    [("I;16", 32768, "PNG"), ("LA", (128, 255), "PNG"), ("CMYK", (0, 0, 0, 127), "JPEG")],
)
def test_scan_keeps_its_grey_level(mode, grey, image_format):
    stored = sanitize_image(encode_image(Image.new(mode, (16, 16), grey), image_format))

    assert stored.convert("L").getpixel((8, 8)) == pytest.approx(128, abs=2)
