from django.contrib.auth.hashers import PBKDF2PasswordHasher
from django.utils.crypto import salted_hmac


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Return 64 hexadecimal digits that cannot be computed without SECRET_KEY."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()


class EmailCodeHasher(PBKDF2PasswordHasher):
    """Protects a code with SECRET_KEY, because no work factor protects a million possible values.

    Without the key a leaked hash cannot be tested, and with it tokens can be forged anyway.
    """

    algorithm = "keyed_pbkdf2_sha256"
    iterations = 1

    def encode(self, password: str, salt: str, iterations: int | None = None) -> str:
        return super().encode(compute_keyed_hash("email_code", password), salt, iterations)
