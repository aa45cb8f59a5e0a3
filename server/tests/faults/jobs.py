from datetime import timedelta

from celery import Celery
from django.utils import timezone

from dev.processes import wait_until


def add_due_food(account, name="Tofu"):
    account.send("PATCH", "/me", json={"alertHour": timezone.now().hour})
    tomorrow = timezone.localdate() + timedelta(days=1)
    account.add_ingredient(name=name, dateValue=tomorrow.isoformat())


def queue_job(redis, task):
    """Queue `task` as Celery beat does, and return its task ID."""
    options = {"global_keyprefix": "crispin_dev:celery:"}
    with Celery(
        broker=redis.url, broker_transport_options=options, set_as_current=False, fixups=[]
    ) as app:
        return app.send_task(task.name, queue="default").id


def wait_for_task(worker, task_id, outcome="succeeded"):
    wait_until(lambda: f"[{task_id}] {outcome}" in worker.read_log())
