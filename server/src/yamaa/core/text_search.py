"""Substring search in SQL that ignores case, diacritics and Arabic spelling variants."""

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    and_,
    func,
    literal_column,
    select,
    true,
)

# NFKD splits hamza and madda from their letters; this removes them, other diacritics and tatweel.
IGNORED_CHARACTERS = "[\u0300-\u036f\u064b-\u065f\u0670\u0640]"
VARIANT_CHARACTERS = "ٱةىیک٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹"
CANONICAL_CHARACTERS = "اهييك" + "0123456789" * 2


def fold_text(text: ColumnElement[str] | str) -> ColumnElement[str]:
    decomposed = func.normalize(text, literal_column("NFKD"))
    letters = func.regexp_replace(decomposed, IGNORED_CHARACTERS, "", "g")
    return func.translate(func.lower(letters), VARIANT_CHARACTERS, CANONICAL_CHARACTERS)


def build_like_pattern(word: str) -> ColumnElement[str]:
    # Escaping follows folding, which can produce a wildcard from its full-width form.
    escaped_word = func.regexp_replace(fold_text(word), r"[\\%_]", r"\\\&", "g", type_=Text())
    # As a subquery, the pattern is computed once and not for each row.
    return select("%" + escaped_word + "%").scalar_subquery()


def build_words_condition(
    search: str, folded_text: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Return the condition that each word of search occurs, literally, in folded_text."""
    return and_(true(), *(folded_text.like(build_like_pattern(word)) for word in search.split()))


def build_search_condition(
    search: str, *columns: SQLColumnExpression[str | None]
) -> ColumnElement[bool]:
    """Return the condition that each word of search occurs, literally, in one of columns."""
    return build_words_condition(search, fold_text(func.concat_ws(" ", *columns)))
