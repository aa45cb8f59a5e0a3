from typing import Any

from django.core.management import BaseCommand, CommandParser

from crispin.accounts.management.arguments import get_user_by_email
from crispin.accounts.models import Role
from crispin.accounts.services import update_profile


class Command(BaseCommand):
    help = "Give an account the moderator role."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--revoke", action="store_true", help="Remove the role instead.")

    def handle(self, *args: Any, **options: Any) -> None:
        role = Role.USER if options["revoke"] else Role.MODERATOR
        user = update_profile(user=get_user_by_email(options["email"]), values={"role": role})
        self.stdout.write(f"{user.email} now has the role {role}.")
