"""Random tokens, codes and ETags."""

import hashlib
import re
import secrets

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CROCKFORD_SUBSTITUTIONS = str.maketrans("OIL", "011")
PAIRING_CODE_LENGTH = 8
# The fewest base32 characters that hold 128 bits.
RECOVERY_CODE_LENGTH = 26
TOKEN_BYTES = 32
ETAG_BYTES = 16


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTES)


def generate_etag() -> str:
    """Return a random value; a counter would repeat after a database restore."""
    return secrets.token_urlsafe(ETAG_BYTES)


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(length))


def normalize_code(typed_code: str) -> str:
    return re.sub(r"[\s-]", "", typed_code).upper().translate(CROCKFORD_SUBSTITUTIONS)


def hash_secret(secret: str) -> bytes:
    """Return an unsalted hash, which suffices because every secret is random."""
    return hashlib.sha256(secret.encode()).digest()
