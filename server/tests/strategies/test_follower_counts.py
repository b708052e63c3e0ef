import sqlalchemy as sa

from tests.statements import clone_row, count_scanned_rows
from tickwire.accounts.models import TradingAccount
from tickwire.core.database import db
from tickwire.strategies.models import Follow, Strategy
from tickwire.strategies.tasks import import_strategies


def test_sorting_by_followers_does_not_count_each_strategy_separately(trader):
    import_strategies()
    strategy_id = db.session.scalar(sa.select(Strategy.id).filter_by(external_id="tokyo-range"))
    trader.post_follow(strategy_id, 50)
    clone_row(Strategy, 500, id="md5(n::text)::uuid", external_id="n", curve="'[]'")
    clone_row(Follow, 500, strategy_id="md5(n::text)::uuid")

    row_count = count_scanned_rows(
        TradingAccount, lambda: trader.get("/strategies?sort=followers&limit=5")
    )

    assert row_count < 100
