from django.apps import apps
from django.db.models import Q

from crispin.accounts.models import DeviceSession, User
from crispin.households.models import Household

# The lookup from each of these models to the account.
USER_LOOKUPS = {User: "id", Household: "members", DeviceSession: "user"}


def list_user_lookups(model):
    return [
        f"{field.name}__{USER_LOOKUPS[field.related_model]}"
        for field in model._meta.fields
        if field.related_model in USER_LOOKUPS
    ]


def list_related_models():
    """Return every model with a foreign key to a user, their household or their session."""
    return [model for model in apps.get_models() if list_user_lookups(model)]


def list_related_ids(model, user):
    conditions = Q(*[(lookup, user.id) for lookup in list_user_lookups(model)], _connector=Q.OR)
    return list(model.objects.filter(conditions).values_list("pk", flat=True))
