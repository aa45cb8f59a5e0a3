from typing import Any

from django.core.management import BaseCommand

from crispin.alerts.tasks import send_due_alerts


class Command(BaseCommand):
    help = "Run the alert job once, without waiting for celery beat. It sends nothing twice."

    def handle(self, *args: Any, **options: Any) -> None:
        send_due_alerts()
