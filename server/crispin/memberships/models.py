from django.db import models
from django.utils import timezone

from crispin.households.models import Household
from crispin.memberships.codes import CODE_LENGTH

MAX_MEMBER_COUNT = 8


class Invite(models.Model):
    """A household's newest code. It is kept after it expires, to tell that from a wrong code."""

    household = models.OneToOneField(Household, primary_key=True, on_delete=models.CASCADE)
    code = models.CharField(max_length=CODE_LENGTH, unique=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.pk)

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= timezone.now()
