from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils.module_loading import import_string

from crispin.accounts.models import User
from crispin.media.models import Photo


def get_visible_photo(*, user: User, key: UUID) -> Photo:
    """Raise Http404 unless a rule in `settings.PHOTO_ACCESS_RULES` grants `user` access."""
    photo = get_object_or_404(Photo, key=key)
    if not any(import_string(rule)(user, photo) for rule in settings.PHOTO_ACCESS_RULES):
        raise Http404
    return photo


def is_own_photo(user: User, photo: Photo) -> bool:
    return photo.owner_id == user.id


def list_unused_photos(*, created_before: datetime) -> QuerySet[Photo]:
    """Return the photos that no foreign key of any model refers to."""
    unreferenced = {f"{relation.name}__isnull": True for relation in Photo._meta.related_objects}
    return Photo.objects.filter(created_at__lt=created_before, **unreferenced)
