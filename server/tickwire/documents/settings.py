from pydantic import BaseModel


class DocumentSettings(BaseModel):
    pass
