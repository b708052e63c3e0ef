import uuid

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.core.database import Model, UuidPrimaryKey

MAX_NAME_LENGTH = 30
MAX_SYMBOL_COUNT = 30


class Portfolio(Model):
    __tablename__ = "portfolios"
    __table_args__ = (
        sa.UniqueConstraint("user_id", "name_key"),
        sa.CheckConstraint(f"length(name) BETWEEN 1 AND {MAX_NAME_LENGTH}", name="name_length"),
        sa.CheckConstraint(f"cardinality(symbols) <= {MAX_SYMBOL_COUNT}", name="symbol_count"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    # The case-folded name. PostgreSQL's lower() would depend on the database's locale.
    name_key: Mapped[str]
    symbols: Mapped[list[str]] = mapped_column(ARRAY(sa.Text), default=list)
    position: Mapped[int]
