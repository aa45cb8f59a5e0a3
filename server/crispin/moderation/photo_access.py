from crispin.accounts.models import User
from crispin.media.models import Photo
from crispin.moderation.selectors import list_visible_reports


def is_reported_photo(user: User, photo: Photo) -> bool:
    return user.can_moderate and list_visible_reports(user).filter(photo=photo).exists()
