from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.feedback.builders import build_feedback


def encode_image(image_format="PNG", size=(40, 80), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def post_screenshot(client, content):
    files = {"screenshot": ("IMG_0001.PNG", content)}
    return client.post("/feedback/with-screenshot", data=build_feedback(), files=files)


def get_attachment(mail):
    [attachment] = mail.iter_attachments()
    return attachment.get_content()


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
def test_screenshot_is_attached_to_its_message(client, deliver_mail, image_format):
    post_screenshot(client, encode_image(image_format))

    [mail] = deliver_mail()

    assert Image.open(BytesIO(get_attachment(mail))).size == (40, 80)


def test_metadata_is_stripped(client, deliver_mail):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    post_screenshot(client, encode_image("JPEG", exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in get_attachment(deliver_mail()[0])


def test_exif_orientation_is_applied_before_it_is_stripped(client, deliver_mail):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    post_screenshot(client, encode_image("JPEG", exif=exif))

    assert Image.open(BytesIO(get_attachment(deliver_mail()[0]))).size == (80, 40)


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", encode_image()[:50], encode_image("GIF")],
    ids=["empty", "text", "truncated", "other format"],
)
def test_invalid_image_is_refused(client, content):
    response = post_screenshot(client, content)

    assert response.status_code == 422
    assert response.json()["message"].startswith("screenshot: ")


def test_small_file_with_too_many_pixels_is_refused(client):
    assert post_screenshot(client, encode_image(size=(5001, 5000), mode="1")).status_code == 413


def test_oversized_upload_is_refused(client):
    assert post_screenshot(client, bytes(10 * 1024 * 1024)).status_code == 413
