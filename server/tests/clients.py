from rest_framework.test import APIClient

from crispin.accounts.sessions import start_session


def create_client(user):
    """Return an API client with a real access token for `user`, or an anonymous one for None."""
    client = APIClient()
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user).access_token}")
    return client


def get_error(response):
    """Return `(status_code, code)` of an error response."""
    return response.status_code, response.json()["code"]
