"""Pure text normalization that indexing and querying share."""

import re
import unicodedata

from scrubset import limits
from scrubset.card_templates.schemas import PublishTemplateRequest

# Keeps a word within PostgreSQL's limit of 2 KB for a lexeme.
MAX_WORD_LENGTH = 40
WORD_PATTERN = re.compile(r"[^\W_]+")


def split_search_words(text: str) -> list[str]:
    """Returns the runs of letters and digits, without case and accents."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return [word[:MAX_WORD_LENGTH] for word in WORD_PATTERN.findall(unaccented)]


def get_indexed_words(request: PublishTemplateRequest) -> list[str]:
    return split_search_words(f"{request.title} {request.payload.procedure} {request.specialty}")


def build_specialty_key(specialty: str) -> str:
    """Gives spellings such as "OB/GYN", "Ob-Gyn" and "obgyn" the same key."""
    return "".join(split_search_words(specialty))[: limits.MAX_SHORT_TEXT_LENGTH]
