"""Tasks that survive an outage of Redis. Each has a row in PostgreSQL until a worker starts it."""

from collections.abc import Iterable
from typing import Any

from celery import Task, current_app
from celery.exceptions import Ignore

from crispin.common.background import run_in_background
from crispin.common.models import PendingTask


class DurableTask(Task):  # type: ignore[type-arg]
    """The base class of a task for `queue_tasks`. Of several copies, only the first runs."""

    def before_start(self, task_id: str, args: Any, kwargs: Any) -> None:
        deleted_count, _ = PendingTask.objects.filter(id=task_id).delete()
        if not deleted_count and not self.request.retries:
            raise Ignore


def queue_tasks(task_name: str, argument_sets: Iterable[dict[str, Any]]) -> None:
    """Store a call for each of `argument_sets` in the current transaction, then publish them."""
    pending_tasks = PendingTask.objects.bulk_create(
        PendingTask(name=task_name, arguments=arguments) for arguments in argument_sets
    )
    run_in_background(lambda: publish_tasks(pending_tasks))


def publish_tasks(pending_tasks: Iterable[PendingTask]) -> None:
    for task in pending_tasks:
        current_app.tasks[task.name].apply_async(kwargs=task.arguments, task_id=str(task.id))
