import io
from collections.abc import Iterable, Iterator
from importlib import import_module
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

import orjson
from django.apps import apps
from django.utils.module_loading import module_has_submodule

from crispin.accounts.models import User
from crispin.media.export import build_archive_path, list_exported_photos
from crispin.media.models import Photo
from crispin.media.services import has_photo_file, read_photo

JSON_FILE_NAME = "crispin-data.json"


class ChunkBuffer(io.RawIOBase):
    """A stream that cannot seek, so ZipFile never returns to bytes that were already sent."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: Any) -> int:
        self._chunks.append(data)
        return len(data)

    def take_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


def export_json(user: User) -> bytes:
    """Merge the result of `export_user_data` from the `export` module of every Django app."""
    sections: dict[str, Any] = {}
    for app in apps.get_app_configs():
        if module_has_submodule(app.module, "export"):
            sections |= import_module(f"{app.name}.export").export_user_data(user)
    return orjson.dumps(sections, default=str, option=orjson.OPT_INDENT_2 | orjson.OPT_UTC_Z)


def export_archive(user: User) -> Iterator[bytes]:
    """Return the chunks of a ZIP file with the JSON export and the photos."""
    return _stream_archive(export_json(user), list(list_exported_photos(user)))


def _stream_archive(json_bytes: bytes, photos: Iterable[Photo]) -> Iterator[bytes]:
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=0) as archive:
        archive.writestr(JSON_FILE_NAME, json_bytes)
        for photo in photos:
            if has_photo_file(photo):
                archive.writestr(build_archive_path(photo), read_photo(photo))
            else:
                archive.writestr(f"{build_archive_path(photo)}.missing", b"")
            yield buffer.take_bytes()
    yield buffer.take_bytes()
