import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from crispin.accounts.models import Allergen, Diet, User
from crispin.recipes.choices import ShortfallReason


class Suggestion(models.Model):
    """One use of the daily quota. It exists from before the generator runs."""

    owner = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    # Chosen by the app, so that a repeated request finds this row.
    request_id = models.UUIDField()
    local_date = models.DateField()
    # The ingredient that every recipe had to use. Not a foreign key, because it is only compared.
    ingredient_id = models.UUIDField(null=True)
    is_complete = models.BooleanField(default=False)
    shortfall_reason = models.CharField(choices=ShortfallReason, null=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="suggestion_request", fields=["owner", "request_id"]),
        )

    def __str__(self) -> str:
        return str(self.request_id)


class Recipe(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(User, on_delete=models.CASCADE)
    suggestion = models.ForeignKey(Suggestion, null=True, on_delete=models.SET_NULL)
    rank = models.PositiveSmallIntegerField()
    dish_key = models.CharField()
    title = models.CharField()
    picture = models.CharField()
    minutes = models.PositiveSmallIntegerField()
    servings = models.PositiveSmallIntegerField()
    # Stored in the API's form, which RecipeLineSerializer describes.
    lines = models.JSONField()
    steps = ArrayField(models.TextField())
    extras = ArrayField(models.CharField())
    used_ingredient_ids = ArrayField(models.UUIDField())
    missing = ArrayField(models.CharField())
    diet = models.CharField(choices=Diet)
    allergens = ArrayField(models.CharField(choices=Allergen))
    has_unknown_food = models.BooleanField()
    saved = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    # The creation, or the last change of `saved`.
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (
            models.Index(
                name="recipe_unsaved", fields=["updated_at"], condition=models.Q(saved=False)
            ),
        )

    def __str__(self) -> str:
        return str(self.id)
