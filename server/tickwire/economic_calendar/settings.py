from pydantic import BaseModel


class CalendarSettings(BaseModel):
    pass
