import pytest


@pytest.fixture(autouse=True)
def use_library_generator(settings):
    settings.RECIPE_GENERATOR = "crispin.recipes.generators.library.LibraryGenerator"
