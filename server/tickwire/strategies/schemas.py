from marshmallow import fields

from tickwire.accounts.models import AccountType, Currency
from tickwire.core.api.pagination import PageQuerySchema
from tickwire.core.api.schemas import ApiSchema, MoneyField, TimeField
from tickwire.strategies.catalogue import SortOrder
from tickwire.strategies.models import CopyState, FollowStatus, StopReason


class StrategyQuerySchema(PageQuerySchema):
    sort = fields.Enum(
        SortOrder,
        by_value=True,
        load_default=SortOrder.RETURN,
        metadata={"description": "Highest return, lowest risk or most followers first."},
    )


class StrategySchema(ApiSchema):
    id = fields.UUID(required=True)
    manager_alias = fields.String(required=True)
    return_pct = fields.Float(required=True)
    max_drawdown_pct = fields.Float(required=True)
    first_date = fields.String(
        required=True,
        allow_none=True,
        metadata={"format": "date", "description": "The day of the first daily return."},
    )
    risk = fields.Integer(required=True)
    followers = fields.Integer(required=True)
    min_invest = MoneyField(required=True, metadata={"description": "In the account's currency."})
    sparkline = fields.List(fields.Float(), required=True)
    is_followed = fields.Boolean(required=True)
    is_stopping = fields.Boolean(
        required=True, metadata={"description": "An ended follow's amount is still reserved."}
    )
    is_listed = fields.Boolean(required=True)


class CurvePointSchema(ApiSchema):
    date = fields.String(required=True, metadata={"format": "date"})
    return_pct = fields.Float(required=True)


class StrategyDetailSchema(StrategySchema):
    description = fields.String(required=True)
    curve = fields.List(fields.Nested(CurvePointSchema), required=True)


class FollowQuerySchema(PageQuerySchema):
    strategy_id = fields.UUID()
    status = fields.Enum(FollowStatus, by_value=True)


class FollowRequestSchema(ApiSchema):
    strategy_id = fields.UUID(required=True)
    account_id = fields.UUID(required=True)
    amount = MoneyField(required=True)


class FollowSchema(FollowRequestSchema):
    id = fields.UUID(required=True)
    manager_alias = fields.String(required=True, attribute="strategy.manager_alias")
    currency = fields.Enum(Currency, by_value=True, required=True, attribute="account.currency")
    account_type = fields.Enum(AccountType, by_value=True, required=True, attribute="account.type")
    status = fields.Enum(FollowStatus, by_value=True, required=True)
    copy_state = fields.Enum(CopyState, by_value=True, required=True)
    reason = fields.Enum(StopReason, by_value=True, required=True, allow_none=True)
    created_at = TimeField(required=True)
    stopped_at = TimeField(required=True, allow_none=True)
