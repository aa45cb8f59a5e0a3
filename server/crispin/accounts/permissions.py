from crispin.accounts.models import User
from crispin.common.errors import ForbiddenError


def require_not_suspended(user: User) -> None:
    if user.is_suspended:
        raise ForbiddenError("account_suspended", "The account is suspended.")
