from django.db import models


class RecipeUnit(models.TextChoices):
    PIECES = "pcs"
    GRAMS = "g"
    MILLILITRES = "ml"
    TEASPOONS = "tsp"
    TABLESPOONS = "tbsp"
    SLICES = "slices"
    CLOVES = "cloves"


class ShortfallReason(models.TextChoices):
    """Why a suggestion has fewer than three recipes."""

    STOCK = "stock"
    RESTRICTIONS = "restrictions"
    REQUIRED_INGREDIENT = "required_ingredient"
    INVALID_OUTPUT = "invalid_output"
