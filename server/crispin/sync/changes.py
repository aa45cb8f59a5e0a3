"""An edit that a phone made to one row, and its result."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import models
from rest_framework.exceptions import APIException

from crispin.sync.collections import Collection

MAX_CHANGE_COUNT = 500


class Outcome(models.TextChoices):
    APPLIED = "applied"
    # A repeated change, or one whose every field has a later write.
    SUPERSEDED = "superseded"
    REJECTED = "rejected"


@dataclass(frozen=True, eq=False)
class Change:
    change_id: UUID
    collection: Collection
    row_id: UUID
    updated_at: datetime
    values: dict[str, Any]


ChangeResult = Outcome | APIException
