from datetime import timedelta

from celery import Celery
from django.utils import timezone

from crispin.alerts.tasks import send_due_alerts
from dev.processes import wait_until


def add_due_food(account, name="Tofu"):
    account.send("PATCH", "/me", json={"alertHour": timezone.now().hour})
    tomorrow = timezone.localdate() + timedelta(days=1)
    account.add_ingredient(name=name, dateValue=tomorrow.isoformat())


def queue_alert_job(redis):
    """Queue the job as Celery beat does, and return its task ID."""
    options = {"global_keyprefix": "crispin_dev:celery:"}
    with Celery(
        broker=redis.url, broker_transport_options=options, set_as_current=False, fixups=[]
    ) as app:
        return app.send_task(send_due_alerts.name, queue="default").id


def wait_for_task(worker, task_id, outcome="succeeded"):
    wait_until(lambda: f"[{task_id}] {outcome}" in worker.read_log())
