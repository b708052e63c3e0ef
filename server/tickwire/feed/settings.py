from pydantic import BaseModel


class FeedSettings(BaseModel):
    pass
