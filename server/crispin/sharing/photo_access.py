from crispin.accounts.models import User
from crispin.media.models import Photo


def is_visible_listing_photo(user: User, photo: Photo) -> bool:
    return False
