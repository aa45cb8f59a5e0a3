from django.db.models import Q

from crispin.accounts.models import User
from crispin.media.models import Photo
from crispin.scans.models import ScanJob


def is_household_scan_photo(user: User, photo: Photo) -> bool:
    household_scans = ScanJob.objects.filter(owner__household_id=user.household_id)
    return household_scans.filter(Q(photo=photo) | Q(crops=photo)).exists()
