import json

from django.conf import settings


def load_shared_cases(name):
    """Return the cases of a rule that the app and the server both implement."""
    path = settings.SERVER_DIRECTORY.parent / "tests" / "cases" / f"{name}.json"
    return json.loads(path.read_text(encoding="utf-8"))
