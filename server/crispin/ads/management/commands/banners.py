from datetime import date
from pathlib import Path
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from crispin.ads.models import Banner
from crispin.common.errors import ApiError
from crispin.media.images import decode_image
from crispin.media.models import Photo
from crispin.media.services import store_photo

BANNER_FIELDS = ("title", "text", "url", "starts_on", "ends_on")
PICTURE_SIZE_PIXELS = (320, 320)


class Command(BaseCommand):
    help = "Add, list or remove advertising banners."

    def add_arguments(self, parser: CommandParser) -> None:
        actions = parser.add_subparsers(dest="action", required=True)
        actions.add_parser("list")
        actions.add_parser("remove").add_argument("id", type=int)
        add_parser = actions.add_parser("add")
        add_parser.add_argument("--title", required=True)
        add_parser.add_argument("--text", default="")
        add_parser.add_argument("--url", required=True, help="An HTTPS link.")
        add_parser.add_argument("--picture", type=Path, help="A square JPEG, PNG or WebP file.")
        add_parser.add_argument(
            "--starts-on", type=date.fromisoformat, default=timezone.localdate(), help="YYYY-MM-DD"
        )
        add_parser.add_argument(
            "--ends-on", type=date.fromisoformat, required=True, help="YYYY-MM-DD, inclusive."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        if options["action"] == "add":
            _add_banner(options)
        if options["action"] == "remove":
            _remove_banner(options["id"])
        for row in Banner.objects.order_by("id").values_list("id", *BANNER_FIELDS):
            self.stdout.write("\t".join(map(str, row)))


def _add_banner(options: dict[str, Any]) -> None:
    banner = Banner(**{field_name: options[field_name] for field_name in BANNER_FIELDS})
    try:
        banner.full_clean()
        banner.photo = options["picture"] and _store_picture(options["picture"])
    except (ValidationError, ApiError, OSError) as error:
        raise CommandError(error) from error
    banner.save()


def _store_picture(path: Path) -> Photo:
    with path.open("rb") as file:
        image = decode_image(file)
    image.thumbnail(PICTURE_SIZE_PIXELS)
    return store_photo(owner_id=None, image=image)


def _remove_banner(banner_id: int) -> None:
    deleted_count, _ = Banner.objects.filter(id=banner_id).delete()
    if not deleted_count:
        raise CommandError(f"No banner has the ID {banner_id}.")
