"""Saves a client's profile, and withdraws the documents that a change invalidates."""

import re
import uuid
from dataclasses import asdict, dataclass
from datetime import date
from http import HTTPStatus

import phonenumbers
from dateutil.relativedelta import relativedelta

from tickwire.auth.service import lock_user
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import RefusalError
from tickwire.realtime.bus import publish_user_change
from tickwire.verification.documents import LOCKED_STATUSES, RESOURCE, withdraw_document
from tickwire.verification.models import PROVED_FIELDS, Document, DocumentKind, Profile
from tickwire.verification.steps import find_profile, get_current_documents

MIN_AGE_YEARS = 18
MAX_AGE_YEARS = 120
# Mexico dropped the 1 before mobile numbers in 2019, but contact lists and WhatsApp still show it.
OLD_MEXICAN_MOBILE_PATTERN = re.compile(r"\+521(\d{10})")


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


@atomic()
def save_profile(
    user_id: uuid.UUID, details: PersonalDetails, *, replace_identity: bool = False
) -> Profile:
    """Save `details`. `replace_identity` permits a change that withdraws the proof of identity."""
    check_age(details.dob)
    values = asdict(details) | {"phone": normalize_phone(details.phone, details.country)}
    lock_user(user_id)
    profile = find_profile(user_id)
    if profile is None:
        profile = Profile(user_id=user_id, **values)
        db.session.add(profile)
    elif any(getattr(profile, name) != value for name, value in values.items()):
        withdraw_outdated_proofs(profile, values, replace_identity=replace_identity)
        for name, value in values.items():
            setattr(profile, name, value)
        profile.revision += 1
    publish_user_change(user_id, "profile", RESOURCE)
    return profile


def normalize_for_comparison(field_name: str, value: object) -> str:
    """Ignore letter case, and the spaces and hyphens of a postcode."""
    text = str(value).lower()
    return re.sub(r"[ -]", "", text) if field_name == "postcode" else text


def withdraw_outdated_proofs(
    profile: Profile, values: dict[str, object], *, replace_identity: bool
) -> None:
    changed_fields = {
        name
        for name, value in values.items()
        if normalize_for_comparison(name, value)
        != normalize_for_comparison(name, getattr(profile, name))
    }
    for kind, proved_fields in PROVED_FIELDS.items():
        proof = find_submitted_document(profile.user_id, kind)
        if proof is None or not changed_fields & proved_fields:
            continue
        if kind == DocumentKind.IDENTITY and not replace_identity:
            raise RefusalError(
                "identity_locked",
                f"The proof of identity is {proof.status}; a change of firstName, lastName or dob "
                "needs replaceIdentity.",
                status=HTTPStatus.CONFLICT,
            )
        withdraw_document(proof)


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
    e164_phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    if match := OLD_MEXICAN_MOBILE_PATTERN.fullmatch(e164_phone):
        return normalize_phone(f"+52{match[1]}", country)
    if not phonenumbers.is_valid_number(number):
        raise refusal
    return e164_phone
