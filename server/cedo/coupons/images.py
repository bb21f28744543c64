"""The image of a business, which is decoded and re-encoded so that no upload is served as sent."""

from io import BytesIO
from typing import IO

import sqlalchemy as sa
from PIL import Image, ImageOps

from cedo.core.database import db
from cedo.coupons.errors import InvalidImageError
from cedo.coupons.models import Business, BusinessImage

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_UPLOAD_PIXELS = 50_000_000
UPLOAD_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_STORED_SIZE_PIXELS = (1080, 1080)
JPEG_QUALITY = 82


def encode_image(upload: IO[bytes]) -> bytes:
    """Return the upload as an upright, downscaled JPEG without metadata."""
    content = upload.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise InvalidImageError(f"upload exceeds {MAX_UPLOAD_BYTES} bytes")
    try:
        with Image.open(BytesIO(content), formats=UPLOAD_FORMATS) as image:
            if image.width * image.height > MAX_UPLOAD_PIXELS:
                raise InvalidImageError(f"upload exceeds {MAX_UPLOAD_PIXELS} pixels: {image.size}")
            image.thumbnail(MAX_STORED_SIZE_PIXELS)
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidImageError(f"upload cannot be decoded: {type(error).__name__}") from error

    opaque_image = Image.new("RGB", upright_image.size, "white")
    opaque_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    opaque_image.save(output, "JPEG", quality=JPEG_QUALITY, progressive=True)
    return output.getvalue()


def replace_image(business: Business, jpeg_content: bytes) -> None:
    """Store the result of `encode_image`. The caller has locked `business`."""
    remove_image(business)
    image = BusinessImage(content=jpeg_content)
    db.session.add(image)
    db.session.flush()
    business.image_id = image.id


def remove_image(business: Business) -> None:
    image_id, business.image_id = business.image_id, None
    db.session.execute(sa.delete(BusinessImage).where(BusinessImage.id == image_id))
