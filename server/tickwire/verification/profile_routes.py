import dataclasses
import uuid
from typing import Any

from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.verification import profiles
from tickwire.verification.profile_schemas import ProfileSchema, ProfileUpdateSchema
from tickwire.verification.steps import find_profile

FIELD_NAMES = [field.name for field in dataclasses.fields(profiles.PersonalDetails)]
EMPTY_PROFILE = dict.fromkeys(FIELD_NAMES, "") | {"dob": None}

blueprint = PrivateBlueprint("profiles", __name__)


def describe_profile(user_id: uuid.UUID) -> dict[str, Any]:
    profile = find_profile(user_id)
    values = {name: getattr(profile, name) for name in FIELD_NAMES} if profile else EMPTY_PROFILE
    return {
        **values,
        "complete": profile is not None,
        "identity_locked": profiles.is_identity_locked(user_id),
    }


@blueprint.get("/profile")
@blueprint.response(200, ProfileSchema)
def get_profile() -> dict[str, Any]:
    """Get the user's personal details."""
    return describe_profile(get_current_user().id)


@blueprint.put("/profile")
@blueprint.arguments(ProfileUpdateSchema, as_kwargs=True)
@blueprint.response(200, ProfileSchema)
def save_profile(replace_identity: bool, **values: Any) -> dict[str, Any]:
    """Save the personal details. A changed name, date of birth or address needs a new proof."""
    user_id = get_current_user().id
    profiles.save_profile(
        user_id, profiles.PersonalDetails(**values), replace_identity=replace_identity
    )
    return describe_profile(user_id)
