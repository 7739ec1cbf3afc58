"""Validation and re-encoding of an uploaded screenshot."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from pinward.errors import ApiError

ACCEPTED_FORMATS = ["PNG", "JPEG", "WEBP"]
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIZE = (2400, 2400)
JPEG_QUALITY = 85


def reencode_screenshot(file: BinaryIO) -> bytes:
    """Return a JPEG with the image's pixels and none of its metadata, such as a GPS position."""
    image = _decode_image(file)
    image.thumbnail(MAX_STORED_SIZE)
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(file: BinaryIO) -> Image.Image:
    size_error = ApiError("payload_too_large", f"screenshot: exceeds {MAX_PIXEL_COUNT} pixels")
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise size_error
            return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise size_error from error
    # Pillow's decoders raise each of these for damaged data.
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError("invalid_request", "screenshot: not a valid PNG, JPEG or WebP") from error
