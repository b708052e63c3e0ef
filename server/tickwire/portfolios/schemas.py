from marshmallow import fields, validate

from tickwire.core.api.pagination import create_page_schema
from tickwire.core.api.schemas import ApiSchema
from tickwire.portfolios.service import MAX_PORTFOLIO_COUNT


class PortfolioSchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    symbols = fields.List(fields.String(), required=True)
    position = fields.Integer(required=True)


PortfolioPageSchema = create_page_schema(PortfolioSchema)


class PortfolioCreationSchema(ApiSchema):
    name = fields.String(required=True)
    symbols = fields.List(fields.String(), load_default=list)


class PortfolioUpdateSchema(ApiSchema):
    name = fields.String()
    symbols = fields.List(fields.String())


class PortfolioOrderSchema(ApiSchema):
    ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_PORTFOLIO_COUNT)
    )


class PortfolioSymbolSchema(ApiSchema):
    symbol = fields.String(required=True)
