from io import BytesIO

import pytest
from PIL import ExifTags, Image

from cedo.coupons.errors import InvalidImageError
from cedo.coupons.images import encode_image, replace_image
from tests.support.coupons import add_business

ROTATED_CLOCKWISE = 6


def create_upload(size=(40, 20), image_format="PNG", mode="RGB", **options):
    upload = BytesIO()
    Image.new(mode, size).save(upload, image_format, **options)
    upload.seek(0)
    return upload


def encode_and_open(upload):
    return Image.open(BytesIO(encode_image(upload)))


def test_large_upload_becomes_a_small_jpeg():
    image = encode_and_open(create_upload((4000, 2000)))

    assert (image.format, image.size) == ("JPEG", (1080, 540))


def test_photo_is_turned_upright_and_loses_its_metadata():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: ROTATED_CLOCKWISE, ExifTags.Base.Artist: "Owner"})

    image = encode_and_open(create_upload(image_format="JPEG", exif=exif))

    assert (image.size, dict(image.getexif())) == ((20, 40), {})


def test_transparency_becomes_white():
    assert encode_and_open(create_upload(mode="RGBA")).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "build_upload",
    [
        pytest.param(lambda: BytesIO(b"<svg></svg>"), id="not a bitmap"),
        pytest.param(lambda: create_upload(image_format="GIF"), id="other format"),
        pytest.param(lambda: BytesIO(create_upload((900, 900)).read(100)), id="truncated"),
        pytest.param(lambda: create_upload((8000, 7000), mode="1"), id="too many pixels"),
        pytest.param(
            lambda: BytesIO(create_upload().read() + bytes(10 * 1024 * 1024)), id="too many bytes"
        ),
    ],
)
def test_unusable_upload_is_refused(build_upload):
    with pytest.raises(InvalidImageError):
        encode_image(build_upload())


def test_image_is_public_and_cacheable(client):
    business = add_business()
    replace_image(business, encode_image(create_upload()))

    response = client.get(business.image_path)

    assert (response.mimetype, response.cache_control.immutable) == ("image/jpeg", True)


def test_replaced_image_is_deleted(client):
    business = add_business()
    replace_image(business, encode_image(create_upload()))
    first_path = business.image_path

    replace_image(business, encode_image(create_upload()))

    assert client.get(first_path).status_code == 404
    assert client.get(business.image_path).status_code == 200
