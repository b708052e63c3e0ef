from typing import Annotated, Literal

from pydantic import BaseModel, Field, FilePath, SecretStr

FixText = Annotated[str, Field(pattern=r"^[ -~]+$")]
FixTag = Annotated[str, Field(pattern=r"^[1-9][0-9]*$")]


class FixSettings(BaseModel):
    fix_host: str = Field(description="Host of the venue's FIX 4.4 market data session.")
    fix_port: int = Field(gt=0, lt=65536, description="Port of that session.")
    fix_sender_comp_id: FixText = Field(description="SenderCompID (49): the broker's id.")
    fix_target_comp_id: FixText = Field(description="TargetCompID (56): the venue's id.")
    fix_sender_sub_id: FixText | None = Field(
        default=None, description="SenderSubID (50), sent on every message if set."
    )
    fix_target_sub_id: FixText | None = Field(
        default=None, description="TargetSubID (57), sent on every message if set."
    )
    fix_username: FixText | None = Field(default=None, description="Username (553), if required.")
    fix_password: SecretStr = Field(description="Password (554).")
    fix_tls: bool = Field(
        default=True, description="Use TLS and verify the venue. Disable only inside a tunnel."
    )
    fix_ca_file: FilePath | None = Field(
        default=None, description="PEM certificates to trust in place of the system's."
    )
    fix_client_certificate_file: FilePath | None = Field(
        default=None, description="PEM certificate and private key, if the venue requires one."
    )
    fix_heartbeat_seconds: int = Field(default=30, ge=1, description="HeartBtInt (108).")
    fix_symbol_field: Literal["symbol", "security_id"] = Field(
        default="symbol",
        description="Whether a request names an instrument in Symbol (55) or SecurityID (48).",
    )
    fix_market_depth: int = Field(
        default=1, ge=0, description="MarketDepth (264): 1 is top of book, 0 the full book."
    )
    fix_update_type: Literal["snapshot", "incremental"] = Field(
        default="snapshot", description="MDUpdateType (265) to request. Both kinds are read."
    )
    fix_request_fields: dict[FixTag, FixText] = Field(
        default={},
        description='Fields that follow the instrument in each request, such as {"167": "FOR"}.',
    )
    fix_requests_per_second: int = Field(
        default=50, ge=1, le=10_000, description="The most MarketDataRequests sent in one second."
    )
    fix_tick_time: Literal["entry", "sending"] = Field(
        default="sending",
        description="Take a tick's time from SendingTime (52) or from its entries (272, 273).",
    )
