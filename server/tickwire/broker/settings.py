from pydantic import BaseModel, HttpUrl


class BrokerSettings(BaseModel):
    terms_url: HttpUrl
    privacy_url: HttpUrl
    risk_disclosure_url: HttpUrl
