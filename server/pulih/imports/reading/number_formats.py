"""Number formats that make a plain number look like a staff number or a phone number."""

import re
from functools import lru_cache

# A digit placeholder, a literal, or "_x", which only pads the cell.
_TOKEN = re.compile(r'0|General|"[^"]*"|\\.|[-/() ]|_.')
# Excel's own limit. It also bounds the length of each formatted cell.
_MAX_FORMAT_LENGTH = 255
_PLACEHOLDERS = ("0", "General")


def apply_number_format(digits: str, number_format: str) -> str:
    """Return `digits` as displayed: 123 is 00123 with `00000`, and S-0123 with `"S"-0000`."""
    literals = _split_literals(number_format)
    if len(literals) < 2:
        return digits
    prefix, *suffixes = literals
    padded_digits = digits.zfill(len(suffixes))
    # The first placeholder takes the digits for which there is no other.
    leading_count = len(padded_digits) - len(suffixes) + 1
    groups = [padded_digits[:leading_count], *padded_digits[leading_count:]]
    return prefix + "".join(group + suffix for group, suffix in zip(groups, suffixes, strict=True))


@lru_cache(maxsize=256)
def _split_literals(number_format: str) -> tuple[str, ...]:
    """Return the text around the placeholders, or nothing for any other kind of format."""
    positive_format = number_format.partition(";")[0][:_MAX_FORMAT_LENGTH]
    tokens = _TOKEN.findall(positive_format)
    if "".join(tokens) != positive_format:
        return ()
    literals = [""]
    for token in tokens:
        if token in _PLACEHOLDERS:
            literals.append("")
        elif not token.startswith("_"):
            literals[-1] += token.removeprefix("\\").strip('"')
    return tuple(literals)
