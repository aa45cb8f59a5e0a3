"""Loads, matches and ranks the bundled recipes. docs/recipes.md describes their format."""
