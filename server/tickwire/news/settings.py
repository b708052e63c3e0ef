from pydantic import BaseModel


class NewsSettings(BaseModel):
    pass
