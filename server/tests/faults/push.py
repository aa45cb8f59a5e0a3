import os

import psycopg

from dev.fakes.push import RecordingPushSender

GATEWAY_RESPONSE_LOCK_QUERY = "SELECT pg_advisory_xact_lock(1)"


class BlockingPushSender(RecordingPushSender):
    """Accepts a push, but does not return while a test holds GATEWAY_RESPONSE_LOCK_QUERY."""

    def send(self, *arguments, **options):
        super().send(*arguments, **options)
        with psycopg.connect(os.environ["DATABASE_URL"]) as connection:
            connection.execute(GATEWAY_RESPONSE_LOCK_QUERY)
