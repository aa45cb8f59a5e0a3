from crispin.accounts.models import User
from crispin.media.models import Photo
from crispin.sharing.selectors import list_visible_listings


def is_visible_listing_photo(user: User, photo: Photo) -> bool:
    return list_visible_listings(user).filter(photo=photo).exists()
