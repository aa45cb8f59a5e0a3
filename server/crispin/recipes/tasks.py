from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from crispin.recipes.models import Recipe, Suggestion
from crispin.recipes.services import cancel_suggestion

UNSAVED_LIFETIME = timedelta(days=2)
# A suggestion that is incomplete after this time lost its server process.
GENERATION_DEADLINE = timedelta(minutes=5)


@shared_task
def purge_old_suggestions() -> None:
    now = timezone.now()
    for suggestion in Suggestion.objects.filter(
        is_complete=False, created_at__lt=now - GENERATION_DEADLINE
    ):
        cancel_suggestion(suggestion=suggestion)
    Recipe.objects.filter(saved=False, updated_at__lt=now - UNSAVED_LIFETIME).delete()
    Suggestion.objects.filter(created_at__lt=now - UNSAVED_LIFETIME).delete()
