import secrets
import uuid
from datetime import date
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinLengthValidator
from django.db import models
from django.utils import timezone

from crispin.accounts.validators import validate_time_zone, validate_visible_text
from crispin.households.models import Household


class Butler(models.TextChoices):
    CRISPIN = "butler1"
    MABEL = "butler2"
    OTTO = "butler3"
    JUNO = "butler4"


class Radius(models.IntegerChoices):
    ONE_KM = 1
    THREE_KM = 3
    FIVE_KM = 5


class Role(models.TextChoices):
    USER = "user"
    MODERATOR = "moderator"


class AccountStatus(models.TextChoices):
    ACTIVE = "active"
    SUSPENDED = "suspended"


class Provider(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class Diet(models.TextChoices):
    ANY = "any"
    PESCATARIAN = "pescatarian"
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"


class Allergen(models.TextChoices):
    """The 14 allergens that UK and EU food labels must declare."""

    CELERY = "celery"
    CRUSTACEANS = "crustaceans"
    EGGS = "eggs"
    FISH = "fish"
    GLUTEN = "gluten"
    LUPIN = "lupin"
    MILK = "milk"
    MOLLUSCS = "molluscs"
    MUSTARD = "mustard"
    PEANUTS = "peanuts"
    SESAME = "sesame"
    SOYA = "soya"
    SULPHITES = "sulphites"
    TREE_NUTS = "tree_nuts"


def generate_display_name() -> str:
    """Return a neutral name, so that nothing from the e-mail address reaches other users."""
    return f"Neighbour {1000 + secrets.randbelow(9000)}"


class User(AbstractBaseUser):
    USERNAME_FIELD = "email"

    # Accounts have no password, and DeviceSession records sign-ins.
    password = None  # type: ignore[assignment]
    last_login = None

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Lower case. Null after deletion, and for a social account without a verified address.
    email = models.EmailField(unique=True, null=True)
    display_name = models.CharField(
        max_length=20,
        validators=[MinLengthValidator(2), validate_visible_text],
        default=generate_display_name,
    )
    display_name_confirmed = models.BooleanField(default=False)
    butler_id = models.CharField(choices=Butler, default=Butler.CRISPIN)
    lead_days = models.PositiveSmallIntegerField(default=2, validators=[MaxValueValidator(7)])
    alert_hour = models.PositiveSmallIntegerField(default=9, validators=[MaxValueValidator(23)])
    time_zone = models.CharField(max_length=64, default="UTC", validators=[validate_time_zone])
    radius_km = models.IntegerField(choices=Radius, default=Radius.THREE_KM)
    home_cell = models.CharField(max_length=20, null=True)
    diet = models.CharField(choices=Diet, default=Diet.ANY)
    avoided_allergens = ArrayField(models.CharField(choices=Allergen), default=list, blank=True)
    role = models.CharField(choices=Role, default=Role.USER)
    status = models.CharField(choices=AccountStatus, default=AccountStatus.ACTIVE)
    # True if the latest suspension, lifted or not, came from a deleted account of this identity.
    is_suspension_inherited = models.BooleanField(default=False, db_default=False)
    onboarded = models.BooleanField(default=False)
    household = models.ForeignKey(Household, on_delete=models.PROTECT, related_name="members")
    joined_household_at = models.DateTimeField(default=timezone.now)
    created_at = models.DateTimeField(default=timezone.now)
    # Set when the user deletes the account; a task then purges its rows and files.
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (models.Index(fields=["time_zone", "alert_hour"]),)

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_suspended(self) -> bool:
        return self.status == AccountStatus.SUSPENDED

    @property
    def can_moderate(self) -> bool:
        return self.role == Role.MODERATOR and not self.is_suspended

    def get_local_date(self) -> date:
        return timezone.localdate(timezone=ZoneInfo(self.time_zone))


class DeviceSession(models.Model):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    # Identifies the sign-in request, so that a retry of it gets this session.
    request_hash = models.CharField(max_length=64, null=True, db_index=True)
    created_at = models.DateTimeField(default=timezone.now)
    refreshed_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class EmailCode(models.Model):
    """The newest one-time sign-in code sent to an address."""

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=128)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.pk)


class SocialAccount(models.Model):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="social_accounts")
    provider = models.CharField(choices=Provider)
    # The `sub` claim. Null after deletion, so that the identity can sign up again at once.
    subject = models.CharField(max_length=255, null=True)
    apple_refresh_token = models.TextField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="unique_social_identity", fields=["provider", "subject"]),
        )

    def __str__(self) -> str:
        return str(self.pk)


class UsedIdentityToken(models.Model):
    """An Apple or Google ID token that has started a session."""

    token_hash = models.CharField(primary_key=True, max_length=64)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.token_hash


class SuspendedIdentity(models.Model):
    """An e-mail address or social identity of an account that was deleted while suspended."""

    identifier_hash = models.CharField(primary_key=True, max_length=64)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.identifier_hash


class DeletedAccount(models.Model):
    """Tells the devices of a deleted account to erase its data, until their tokens expire.

    An absent User row is no proof of deletion: the database may have been restored from a backup.
    """

    user_id = models.UUIDField(primary_key=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.user_id)
