from django.db import models


class Category(models.TextChoices):
    PRODUCE = "produce"
    MEAT = "meat"
    SEAFOOD = "seafood"
    DAIRY = "dairy"
    EGGS = "eggs"
    BAKERY = "bakery"
    COOKED = "cooked"
    CONDIMENT = "condiment"
    DRINK = "drink"
    FROZEN = "frozen"
    DRY = "dry"
    OTHER = "other"


class Unit(models.TextChoices):
    PIECES = "pcs"
    GRAMS = "g"
    KILOGRAMS = "kg"
    MILLILITRES = "ml"
    LITRES = "l"
    PACKS = "pack"


class Storage(models.TextChoices):
    FRIDGE = "fridge"
    FREEZER = "freezer"
    PANTRY = "pantry"


class DateKind(models.TextChoices):
    USE_BY = "use_by"
    BEST_BEFORE = "best_before"
    NONE = "none"
