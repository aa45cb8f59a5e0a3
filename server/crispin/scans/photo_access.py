from crispin.accounts.models import User
from crispin.media.models import Photo


def is_household_scan_photo(user: User, photo: Photo) -> bool:
    return False
