from django.core.management import CommandError

from crispin.accounts.models import User


def get_user_by_email(email: str) -> User:
    try:
        return User.objects.get(email=email.strip().lower())
    except User.DoesNotExist as error:
        raise CommandError(f"No account has the e-mail address {email!r}.") from error
