"""A client's profile, and what a change to it means for their documents."""

import uuid
from dataclasses import asdict, dataclass
from datetime import date
from http import HTTPStatus

import phonenumbers
from dateutil.relativedelta import relativedelta

from tickwire.auth.service import lock_user
from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import RefusalError
from tickwire.realtime.bus import publish_user_change
from tickwire.verification.documents import LOCKED_STATUSES, withdraw_document
from tickwire.verification.models import (
    ADDRESS_FIELDS,
    IDENTITY_FIELDS,
    NAME_FIELDS,
    Document,
    DocumentKind,
    Profile,
)
from tickwire.verification.steps import find_profile, get_current_documents

MIN_AGE_YEARS = 18
MAX_AGE_YEARS = 120


@dataclass(frozen=True)
class PersonalDetails:
    first_name: str
    last_name: str
    dob: date
    country: str
    phone: str
    address_line: str
    city: str
    postcode: str


def find_submitted_document(user_id: uuid.UUID, kind: DocumentKind) -> Document | None:
    """Return the user's document of `kind` if it is under review or approved."""
    document = get_current_documents(user_id).get(kind)
    return document if document and document.status in LOCKED_STATUSES else None


def is_identity_locked(user_id: uuid.UUID) -> bool:
    return find_submitted_document(user_id, DocumentKind.IDENTITY) is not None


def save_profile(user_id: uuid.UUID, details: PersonalDetails) -> Profile:
    check_age(details.dob)
    values = asdict(details) | {"phone": normalize_phone(details.phone, details.country)}
    lock_user(user_id)
    profile = find_profile(user_id)
    if profile is None:
        profile = Profile(user_id=user_id, **values)
        db.session.add(profile)
    else:
        update_profile(profile, values)
    publish_user_change(user_id, "profile")
    db.session.commit()
    return profile


def update_profile(profile: Profile, values: dict[str, object]) -> None:
    changed_fields = {name for name, value in values.items() if getattr(profile, name) != value}
    if changed_fields & IDENTITY_FIELDS and is_identity_locked(profile.user_id):
        raise RefusalError(
            "identity_locked",
            "firstName, lastName and dob are locked while identity is under review or approved.",
            status=HTTPStatus.CONFLICT,
        )
    # A proof of address ties a name to an address, so a change of either voids it.
    if changed_fields & (NAME_FIELDS | ADDRESS_FIELDS) and (
        proof := find_submitted_document(profile.user_id, DocumentKind.ADDRESS)
    ):
        withdraw_document(proof)
    for name in changed_fields:
        setattr(profile, name, values[name])
    if changed_fields:
        profile.revision += 1


def check_age(dob: date) -> None:
    today = get_utc_now().date()
    if not today - relativedelta(years=MAX_AGE_YEARS) <= dob <= today:
        raise RefusalError(
            "invalid_dob", f"dob {dob} is not a Gregorian date in the last {MAX_AGE_YEARS} years."
        )
    if dob > today - relativedelta(years=MIN_AGE_YEARS):
        raise RefusalError(
            "underage",
            f"dob {dob} is less than {MIN_AGE_YEARS} years ago.",
            details={"minAge": MIN_AGE_YEARS},
        )


def normalize_phone(phone: str, country: str) -> str:
    """Return `phone` in E.164 format. Without a calling code it is read as one of `country`."""
    refusal = RefusalError("invalid_phone", "phone is not a valid phone number.")
    try:
        number = phonenumbers.parse(phone, country)
    except phonenumbers.NumberParseException as error:
        raise refusal from error
    if not phonenumbers.is_valid_number(number):
        raise refusal
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
