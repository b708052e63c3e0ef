"""A page reads about as many rows as it shows, however large its tables are."""

import pytest

from tests.funds.support import approve_and_settle, send_bank_transfer
from tests.news.feeds import build_item, import_items
from tests.statements import clone_row, count_scanned_rows, list_queries
from tickwire.auth.models import User
from tickwire.funds.models import Payout, Transaction
from tickwire.news.models import Article

ROW_COUNT = 3000
MAX_SCANNED_COUNT = 300


@pytest.fixture
def sent_transfers(trader):
    withdrawal_id = trader.start_withdrawal(50)
    approve_and_settle(withdrawal_id)
    send_bank_transfer(withdrawal_id)
    own_id = "md5(n::text)::uuid"
    stage = "CASE WHEN n <= 20 THEN 'paying_out' ELSE stage END"
    clone_row(Transaction, ROW_COUNT, id=own_id, stage=stage)
    clone_row(Payout, ROW_COUNT, transaction_id=own_id, reference="'SENT-' || n")


def test_menu_counts_all_queues_in_one_query(console):
    queries = list_queries(lambda: console.get("/feeds/"))

    assert sum("count(*)" in statement for statement, _ in queries) == 1


def test_client_list_reads_one_page_of_users(console, client):
    clone_row(User, ROW_COUNT, google_sub="n")

    assert count_scanned_rows(User, lambda: console.get("/clients/")) < MAX_SCANNED_COUNT


def test_search_of_many_common_terms_reads_the_users_once_for_each(console, client):
    clone_row(User, ROW_COUNT, google_sub="n")
    terms = ["c", "l", "i", "e", "n", "t", "example", "test"]

    row_count = count_scanned_rows(User, lambda: console.get("/clients/", q=" ".join(terms)))

    assert row_count < (len(terms) + 2) * ROW_COUNT


@pytest.mark.usefixtures("sent_transfers")
@pytest.mark.parametrize("query", ["", "sent-70", "nobody@example.test"])
def test_transfer_list_does_not_read_all_sent_transfers(console, query):
    row_count = count_scanned_rows(Payout, lambda: console.get("/transfers/", q=query))

    assert row_count < MAX_SCANNED_COUNT


def test_retracted_stories_are_listed_without_reading_published_ones(console):
    import_items(build_item("Dollar rises"))
    clone_row(Article, ROW_COUNT)

    row_count = count_scanned_rows(
        Article, lambda: console.get("/articles/feeds", status="retracted")
    )

    assert row_count < MAX_SCANNED_COUNT
