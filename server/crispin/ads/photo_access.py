from crispin.accounts.models import User
from crispin.ads.selectors import list_current_banners
from crispin.media.models import Photo


def is_banner_photo(user: User, photo: Photo) -> bool:
    return list_current_banners(user).filter(photo=photo).exists()
