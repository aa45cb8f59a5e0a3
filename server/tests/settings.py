import os

os.environ["INSTANCE_NAME"] = "pytest"
os.environ["FAKE_MODELS"] = "1"
os.environ["OBJECT_LABELER_URL"] = ""

from dev.settings import *

ROOT_URLCONF = "config.urls"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
