from typing import Any

from crispin.accounts.models import User
from crispin.media.models import Photo


def export_user_data(user: User) -> dict[str, Any]:
    """List the photos by path. Their bytes would make the export too large for a phone."""
    photos = Photo.objects.filter(owner=user).order_by("created_at")
    return {
        "photos": [
            {"path": f"/media/{photo.key}", "createdAt": photo.created_at} for photo in photos
        ]
    }
