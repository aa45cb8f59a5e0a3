from typing import Any

from django.core.management import BaseCommand, CommandParser

from crispin.accounts.management.arguments import get_user_by_email
from crispin.privacy.services import delete_account


class Command(BaseCommand):
    help = "Delete an account, as its user could in Settings."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, **options: Any) -> None:
        delete_account(user=get_user_by_email(options["email"]))
        self.stdout.write("The account is deleted. The hourly task purges its rows and files.")
