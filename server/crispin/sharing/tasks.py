from celery import shared_task

from crispin.sharing.selectors import list_overdue_listings
from crispin.sharing.services.listings import expire_listing


@shared_task
def expire_listings() -> None:
    """Store the expiry that reads already show, and notify the receivers."""
    for listing_id in list_overdue_listings().values_list("id", flat=True):
        expire_listing(listing_id=listing_id)
