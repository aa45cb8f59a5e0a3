import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

PERIODIC_TASKS = {
    "crispin.alerts.tasks.send_due_alerts": crontab(minute="*/15"),
    "crispin.common.tasks.republish_pending_tasks": crontab(minute="*"),
    "crispin.scans.tasks.fail_overdue_scans": crontab(minute="*"),
    "crispin.sharing.tasks.expire_listings": crontab(minute="*/5"),
    "crispin.privacy.tasks.purge_deleted_accounts": crontab(minute="5"),
    "crispin.scans.tasks.purge_old_scans": crontab(minute="20"),
    "crispin.media.tasks.purge_unused_photos": crontab(minute="25"),
    "crispin.accounts.tasks.purge_expired_credentials": crontab(minute="35"),
    "crispin.common.tasks.purge_expired_counters": crontab(minute="40"),
    "crispin.recipes.tasks.purge_old_suggestions": crontab(minute="45"),
}

app = Celery("crispin")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.conf.beat_schedule = {
    task_name: {"task": task_name, "schedule": schedule}
    for task_name, schedule in PERIODIC_TASKS.items()
}
app.autodiscover_tasks()
