import pytest
import sqlalchemy as sa

from tickwire.auth.models import User
from tickwire.core.api.pagination import fetch_page
from tickwire.core.errors import RefusalError

SORT_COLUMNS = [User.created_at, User.id]


def test_cursor_continues_after_the_last_item(create_client):
    users = [create_client(f"{index}@example.test").user for index in range(3)]

    first_page = fetch_page(sa.select(User), SORT_COLUMNS, limit=2, cursor=None)
    last_page = fetch_page(sa.select(User), SORT_COLUMNS, limit=2, cursor=first_page.next_cursor)

    assert [*first_page.items, *last_page.items] == users
    assert last_page.next_cursor is None


@pytest.mark.parametrize("cursor", ["?", "WzFd", "é"])
def test_malformed_cursor_is_refused(app, cursor):
    with pytest.raises(RefusalError, match="cursor"):
        fetch_page(sa.select(User), SORT_COLUMNS, limit=2, cursor=cursor)
