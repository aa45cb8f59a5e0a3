from django.db.models import QuerySet

from crispin.accounts.models import User
from crispin.ads.models import Banner


def list_current_banners(user: User) -> QuerySet[Banner]:
    today = user.get_local_date()
    return Banner.objects.filter(starts_on__lte=today, ends_on__gte=today).order_by("-id")
