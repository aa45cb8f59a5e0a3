from celery import shared_task

from crispin.privacy import services


@shared_task
def purge_deleted_accounts() -> None:
    services.purge_deleted_accounts()
