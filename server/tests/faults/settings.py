"""Settings of the processes that the fault tests start."""

from dev.settings import *
from dev.settings import DATA_DIRECTORY

# The development backend prints each code, which would look like a leak into the log.
EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = DATA_DIRECTORY / "mail"

PUSH_SENDER = "tests.faults.push.BlockingPushSender"
