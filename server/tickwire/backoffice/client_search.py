"""Finds clients by name, email address, phone number, account login or id."""

import re
import unicodedata
import uuid

import phonenumbers
import sqlalchemy as sa
from sqlalchemy.orm import aliased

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


def select_by_phone(term: str) -> sa.Select[uuid.UUID]:
    """Match a phone number typed with any spacing, trunk prefix or calling code."""
    digits = phonenumbers.normalize_digits_only(term).lstrip("0")
    is_number = digits and NUMBER_PATTERN.fullmatch(term)
    has_digits = Profile.phone.contains(digits[-PHONE_SUFFIX_LENGTH:])
    return sa.select(Profile.user_id).where(has_digits if is_number else sa.false())


def select_by_id(term: str) -> sa.Select[uuid.UUID]:
    try:
        return sa.select(User.id).where(User.id == uuid.UUID(term))
    except ValueError:
        return sa.select(User.id).where(sa.false())


def select_by_term(term: str) -> sa.CompoundSelect[uuid.UUID]:
    """Search each table separately; one condition on their join would first join every row."""
    folded_term = sa.func.nullif(sa.func.fold_name(term), "")
    has_login = TradingAccount.login.contains(term, autoescape=True)
    return sa.union_all(
        sa.select(User.id).where(User.email.contains(term.lower(), autoescape=True)),
        sa.select(Profile.user_id).where(sa.func.strpos(Profile.folded_name, folded_term) > 0),
        sa.select(TradingAccount.user_id).where(has_login),
        select_by_phone(term),
        select_by_id(term),
    )


def split_terms(query: str) -> list[str]:
    """Split `query` after removing the invisible format characters of pasted text."""
    text = "".join(character for character in query if unicodedata.category(character) != "Cf")
    return [term.strip() for term in TERM_PATTERN.findall(text)[:MAX_TERM_COUNT]]


def search_clients(query: str, cursor: str | None) -> Page[User]:
    """Return the clients who match every term of `query`, newest first."""
    client = User
    if terms := split_terms(query):
        matches = sa.select(User).where(User.id.in_(sa.intersect(*map(select_by_term, terms))))
        # Otherwise PostgreSQL may repeat the search for each user until the page is full.
        client = aliased(User, matches.cte().prefix_with("MATERIALIZED"))
    sort_columns = [client.created_at, client.id]
    return fetch_page(
        sa.select(client), sort_columns, limit=DEFAULT_PAGE_SIZE, cursor=cursor, descending=True
    )
