from pydantic import BaseModel


class FundsSettings(BaseModel):
    pass
