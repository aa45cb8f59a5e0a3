from django.core.validators import URLValidator
from django.db import models

from crispin.media.models import Photo


class Banner(models.Model):
    """A first-party advertisement. Nothing records who saw or opened it."""

    title = models.CharField(max_length=40)
    text = models.CharField(max_length=60, blank=True)
    url = models.URLField(
        max_length=500, validators=[URLValidator(["https"], message="Expected an HTTPS URL.")]
    )
    photo = models.ForeignKey(Photo, null=True, blank=True, on_delete=models.SET_NULL)
    # Both dates are inclusive, in the viewer's time zone.
    starts_on = models.DateField()
    ends_on = models.DateField()

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="banner_dates_ordered",
                condition=models.Q(starts_on__lte=models.F("ends_on")),
                violation_error_message="ends_on must not be before starts_on.",
            ),
        )

    def __str__(self) -> str:
        return self.title
