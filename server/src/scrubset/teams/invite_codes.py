import secrets

from scrubset import limits

# Omits the characters that are mistaken for each other: 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V.
INVITE_CODE_ALPHABET = "ACDEFHJKMNPRTWXY3479"


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(limits.INVITE_CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    """Makes case, spaces and punctuation irrelevant."""
    return "".join(filter(str.isalnum, text)).upper()
