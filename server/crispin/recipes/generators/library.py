from crispin.recipes.generators.base import GenerationRequest, GenerationResult
from crispin.recipes.library.matching import StockMatcher
from crispin.recipes.library.ranking import select_best_matches
from crispin.recipes.library.rendering import render_draft
from crispin.recipes.library.templates import load_templates


class LibraryGenerator:
    """Chooses from the bundled recipes."""

    def generate_recipes(self, request: GenerationRequest) -> GenerationResult:
        matcher = StockMatcher(request)
        matches = list(filter(None, map(matcher.match_template, load_templates())))
        best_matches = select_best_matches(matches, request.previous_dish_keys)
        return GenerationResult([render_draft(match) for match in best_matches])
