from datetime import timedelta
from unittest.mock import Mock, call

import pytest
from celery import shared_task
from django.db import transaction

from crispin.common.durable_tasks import DurableTask, publish_tasks, queue_tasks
from crispin.common.models import PendingTask
from crispin.common.tasks import republish_pending_tasks

pytestmark = pytest.mark.django_db

task_body = Mock()


@shared_task(base=DurableTask, autoretry_for=(TimeoutError,))
def run_example(**arguments):
    task_body(**arguments)


@pytest.fixture(autouse=True)
def reset_task_body():
    task_body.reset_mock(side_effect=True)


@pytest.fixture
def unpublished_task():
    return PendingTask.objects.create(name=run_example.name, arguments={"index": 0})


def test_tasks_run_in_order_after_the_commit(django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        queue_tasks(run_example.name, [{"index": 0}, {"index": 1}])

    assert task_body.mock_calls == [call(index=0), call(index=1)]


def test_task_of_a_rolled_back_transaction_never_runs():
    with transaction.atomic():
        queue_tasks(run_example.name, [{}])
        transaction.set_rollback(True)

    republish_pending_tasks()

    task_body.assert_not_called()


def test_unpublished_task_is_recovered(unpublished_task):
    republish_pending_tasks()

    task_body.assert_called_once_with(index=0)


def test_task_that_is_published_twice_runs_once(unpublished_task):
    publish_tasks([unpublished_task, unpublished_task])

    task_body.assert_called_once()


def test_retry_is_not_mistaken_for_a_copy(unpublished_task, settings):
    settings.CELERY_TASK_EAGER_PROPAGATES = False
    task_body.side_effect = [TimeoutError, None]

    publish_tasks([unpublished_task])

    assert task_body.call_count == 2


def test_task_is_dropped_after_a_day(unpublished_task, time_machine):
    time_machine.move_to(unpublished_task.created_at + timedelta(days=1, seconds=1))

    republish_pending_tasks()

    task_body.assert_not_called()
