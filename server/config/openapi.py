"""Settings of drf-spectacular, which writes openapi.json."""

SPECTACULAR_SETTINGS = {
    "TITLE": "Crispin API",
    "VERSION": "1.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums are named after their field. These field names are ambiguous or used by several enums.
    "ENUM_NAME_OVERRIDES": {
        "AccountStatusEnum": "crispin.accounts.models.AccountStatus",
        "AllergenEnum": "crispin.accounts.models.Allergen",
        "IngredientStatusEnum": "crispin.inventory.models.IngredientStatus",
        "ListingStateEnum": "crispin.sharing.models.ListingState",
        "ProviderEnum": "crispin.accounts.models.Provider",
        "RecipeUnitEnum": "crispin.recipes.choices.RecipeUnit",
        "RequestStateEnum": "crispin.sharing.models.RequestState",
        "ScanErrorEnum": "crispin.scans.models.ScanErrorCode",
        "ScanPurposeEnum": "crispin.scans.models.ScanPurpose",
        "ScanStateEnum": "crispin.scans.models.ScanState",
        "StorageEnum": "crispin.catalog.choices.Storage",
        "UnitEnum": "crispin.catalog.choices.Unit",
    },
}
