"""Finds clients by name, email address, phone number, account login or id."""

import re
import unicodedata

import phonenumbers
import sqlalchemy as sa

from tickwire.accounts.models import TradingAccount
from tickwire.auth.models import User
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page
from tickwire.verification.models import Profile

MAX_TERM_COUNT = 8
NUMBER_PATTERN = re.compile(r"[+(]*\d[\d\s().-]*")
# A number with its spaces, or a word.
TERM_PATTERN = re.compile(rf"{NUMBER_PATTERN.pattern}(?!\S)|\S+")
# The trailing digits that national and international formats of a number have in common.
PHONE_SUFFIX_LENGTH = 9
# Accents, Arabic vowel signs, spaces, apostrophes, hyphens and name separators.
IGNORED_NAME_CHARACTERS = (
    r"[\u0300-\u036f\u064b-\u065f\u0640 '`\u02bb\u02bc\u05f3\u2018\u2019\u2010-\u2015\u00b7\u2022-]"
)
# Letters that Unicode does not decompose, and their plain forms.
LETTER_FOLDING = ("łđøıةى", "ldoiهي")

Condition = sa.ColumnElement[bool]


def fold_name(name: sa.SQLColumnExpression[str] | str) -> sa.ColumnElement[str]:
    """Remove case, accents and punctuation in SQL. A name of which nothing remains is NULL."""
    decomposed = sa.func.normalize(name, sa.literal_column("NFKD"))
    letters = sa.func.lower(sa.func.regexp_replace(decomposed, IGNORED_NAME_CHARACTERS, "", "g"))
    folded = sa.func.replace(sa.func.translate(letters, *LETTER_FOLDING), "ß", "ss")
    return sa.func.nullif(folded, "")


def build_phone_condition(term: str) -> Condition:
    """Match a phone number typed with any spacing, trunk prefix or calling code."""
    digits = phonenumbers.normalize_digits_only(term).lstrip("0")
    if not digits or not NUMBER_PATTERN.fullmatch(term):
        return sa.false()
    return Profile.phone.contains(digits[-PHONE_SUFFIX_LENGTH:])


def build_term_condition(term: str) -> Condition:
    has_login = TradingAccount.login.contains(term, autoescape=True)
    return sa.or_(
        User.email.icontains(term, autoescape=True),
        sa.func.strpos(fold_name(Profile.first_name), fold_name(term)) > 0,
        sa.func.strpos(fold_name(Profile.last_name), fold_name(term)) > 0,
        build_phone_condition(term),
        sa.cast(User.id, sa.Text) == term.lower(),
        User.id.in_(sa.select(TradingAccount.user_id).where(has_login)),
    )


def split_terms(query: str) -> list[str]:
    """Split `query` after removing the invisible format characters of pasted text."""
    text = "".join(character for character in query if unicodedata.category(character) != "Cf")
    return [term.strip() for term in TERM_PATTERN.findall(text)[:MAX_TERM_COUNT]]


def search_clients(query: str, cursor: str | None) -> Page[User]:
    """Return the clients who match every term of `query`, newest first."""
    conditions = [build_term_condition(term) for term in split_terms(query)]
    statement = sa.select(User).outerjoin(Profile).where(*conditions)
    sort_columns = [User.created_at, User.id]
    return fetch_page(
        statement, sort_columns, limit=DEFAULT_PAGE_SIZE, cursor=cursor, descending=True
    )
