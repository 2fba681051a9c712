"""The code that authenticates a member card on the card check page."""

import secrets

# No 0, 1, I, L, O or U, which people misread. Twelve characters hold 58 bits.
VERIFICATION_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
VERIFICATION_CODE_LENGTH = 12


def generate_verification_code() -> str:
    return "".join(
        secrets.choice(VERIFICATION_CODE_ALPHABET) for _ in range(VERIFICATION_CODE_LENGTH)
    )


def normalize_verification_code(text: str) -> str:
    """Accept a code as it is displayed: in groups, and in any letter case."""
    return text.replace("-", "").replace(" ", "").upper()
