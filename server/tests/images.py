import io

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def build_image_bytes(size=(64, 48), image_format="JPEG", **options):
    buffer = io.BytesIO()
    Image.linear_gradient("L").resize(size).save(buffer, image_format, **options)
    return buffer.getvalue()


def post_photo(client, content):
    file = SimpleUploadedFile("photo.jpg", content, "image/jpeg")
    return client.post("/media", {"file": file}, format="multipart")


def upload_photo(client, content=None):
    """Upload a valid photo and return its key."""
    return post_photo(client, content or build_image_bytes()).json()["photoKey"]
