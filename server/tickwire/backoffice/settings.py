from pydantic import BaseModel


class BackOfficeSettings(BaseModel):
    pass
