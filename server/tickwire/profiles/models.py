import uuid
from datetime import date

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.database import Model

NAME_FIELDS = frozenset({"first_name", "last_name"})
IDENTITY_FIELDS = NAME_FIELDS | {"dob"}
ADDRESS_FIELDS = frozenset({"country", "address_line", "city", "postcode"})


class Profile(Model):
    """A client's personal details. The row exists only once the profile is complete."""

    __tablename__ = "profiles"

    user_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    first_name: Mapped[str]
    last_name: Mapped[str]
    """Empty for a client who has a single name."""
    dob: Mapped[date]
    country: Mapped[str] = mapped_column(sa.String(2))
    phone: Mapped[str]
    """In E.164 format."""
    address_line: Mapped[str]
    city: Mapped[str]
    postcode: Mapped[str]
    """Empty where addresses have none."""
    revision: Mapped[int] = mapped_column(default=1)
    """Incremented by each change. A review decision names the revision that it is based on."""

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()
