import os

os.environ["INSTANCE_NAME"] = "pytest"
os.environ["FAKE_MODELS"] = "1"
os.environ["MEDIA_BUCKET"] = ""
os.environ["OBJECT_LABELER_URL"] = ""

from dev.settings import *

ROOT_URLCONF = "config.urls"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
# No test may reach a provider: httpx and PyJWT refuse a URL without a scheme.
APPLE_AUTH_URL = GOOGLE_JWKS_URL = ""
