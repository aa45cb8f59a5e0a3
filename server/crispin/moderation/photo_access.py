from crispin.accounts.models import User
from crispin.media.models import Photo


def is_reported_photo(user: User, photo: Photo) -> bool:
    return False
