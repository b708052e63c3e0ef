"""The simulated indicators, and the rule by which each is released."""

from calendar import FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY
from typing import NamedTuple

EVERY_WEEK = 0


class Series(NamedTuple):
    country: str
    name: str
    impact: int
    week: int
    """The release is on this occurrence of `weekday` in the month, or EVERY_WEEK."""
    weekday: int
    local_time: str
    level: float = 0
    deviation: float = 0
    """The usual distance between actual and forecast; 0 for an event without figures."""
    value_format: str = ""

    @property
    def title(self) -> str:
        return f"{self.name} (simulated)"


PERCENT, RATE, INDEX = "{:.1f}%", "{:.2f}%", "{:.1f}"
THOUSANDS, MILLIONS, BILLIONS = "{:.0f}K", "{:.1f}M", "{:.1f}B"

# country: (currency, time zone)
ECONOMIES = {
    "US": ("USD", "America/New_York"),
    "EU": ("EUR", "Europe/Brussels"),
    "DE": ("EUR", "Europe/Berlin"),
    "FR": ("EUR", "Europe/Paris"),
    "GB": ("GBP", "Europe/London"),
    "JP": ("JPY", "Asia/Tokyo"),
    "CH": ("CHF", "Europe/Zurich"),
    "CA": ("CAD", "America/Toronto"),
    "AU": ("AUD", "Australia/Sydney"),
    "NZ": ("NZD", "Pacific/Auckland"),
    "CN": ("CNY", "Asia/Shanghai"),
}

# These also rotate as the frequent releases, which therefore have a history.
FREQUENT_SERIES = [
    Series("US", "Business Confidence", 3, EVERY_WEEK, MONDAY, "10:00", 101, 1.4, INDEX),
    Series("EU", "Economic Sentiment", 3, EVERY_WEEK, TUESDAY, "11:00", 96, 1.1, INDEX),
    Series("GB", "Job Openings", 3, EVERY_WEEK, WEDNESDAY, "09:30", 820, 18, THOUSANDS),
    Series("JP", "Machinery Orders", 3, EVERY_WEEK, THURSDAY, "08:50", 1.2, 0.9, PERCENT),
]

SERIES = [
    *FREQUENT_SERIES,
    Series("US", "Non-Farm Payrolls", 3, 1, FRIDAY, "08:30", 180, 45, THOUSANDS),
    Series("US", "Unemployment Rate", 3, 1, FRIDAY, "08:30", 4.1, 0.1, PERCENT),
    Series("US", "Hourly Earnings m/m", 2, 1, FRIDAY, "08:30", 0.3, 0.1, PERCENT),
    Series("US", "ADP Employment Change", 2, 1, WEDNESDAY, "08:15", 140, 35, THOUSANDS),
    Series("US", "Manufacturing PMI", 2, 1, TUESDAY, "10:00", 50.2, 0.9, INDEX),
    Series("US", "CPI y/y", 3, 2, WEDNESDAY, "08:30", 2.8, 0.1, PERCENT),
    Series("US", "Core CPI m/m", 2, 2, WEDNESDAY, "08:30", 0.3, 0.1, PERCENT),
    Series("US", "Consumer Sentiment", 2, 2, FRIDAY, "10:00", 71, 1.8, INDEX),
    Series("US", "Retail Sales m/m", 3, 3, TUESDAY, "08:30", 0.3, 0.3, PERCENT),
    Series("US", "Fed Rate Decision", 3, 3, WEDNESDAY, "14:00", 4, 0.1, RATE),
    Series("US", "New Home Sales", 1, 4, TUESDAY, "10:00", 670, 22, THOUSANDS),
    Series("US", "GDP q/q", 3, 4, THURSDAY, "08:30", 2.4, 0.3, PERCENT),
    Series("US", "Unemployment Claims", 2, EVERY_WEEK, THURSDAY, "08:30", 218, 8, THOUSANDS),
    Series("US", "Crude Oil Inventories", 1, EVERY_WEEK, WEDNESDAY, "10:30", -0.5, 1.9, MILLIONS),
    Series("US", "FOMC Member Speaks", 1, EVERY_WEEK, TUESDAY, "13:00"),
    Series("EU", "CPI Flash Estimate y/y", 3, 1, TUESDAY, "11:00", 2.3, 0.1, PERCENT),
    Series("EU", "ECB Rate Decision", 3, 2, THURSDAY, "14:15", 2.25, 0.1, RATE),
    Series("EU", "Money Supply y/y", 1, 4, MONDAY, "10:00", 3.4, 0.2, PERCENT),
    Series("EU", "ECB President Speaks", 2, 3, MONDAY, "15:00"),
    Series("DE", "Industrial Production m/m", 2, 2, MONDAY, "08:00", 0.2, 0.7, PERCENT),
    Series("DE", "Business Climate", 2, 4, MONDAY, "10:00", 87, 0.8, INDEX),
    Series("FR", "Services PMI", 2, 4, FRIDAY, "09:15", 49.5, 0.9, INDEX),
    Series("FR", "Budget Balance", 1, 1, MONDAY, "08:45", -120, 6, BILLIONS),
    Series("GB", "BoE Rate Decision", 3, 1, THURSDAY, "12:00", 4, 0.1, RATE),
    Series("GB", "GDP m/m", 3, 2, FRIDAY, "07:00", 0.1, 0.2, PERCENT),
    Series("GB", "Trade Balance", 1, 2, FRIDAY, "07:00", -18, 1.2, BILLIONS),
    Series("GB", "CPI y/y", 3, 3, WEDNESDAY, "07:00", 3.1, 0.2, PERCENT),
    Series("JP", "Current Account", 1, 2, TUESDAY, "08:50", 2400, 250, BILLIONS),
    Series("JP", "BoJ Rate Decision", 3, 3, FRIDAY, "12:00", 0.75, 0.05, RATE),
    Series("JP", "Tokyo Core CPI y/y", 2, 4, FRIDAY, "08:30", 2.5, 0.1, PERCENT),
    Series("CH", "CPI m/m", 2, 1, THURSDAY, "08:30", 0.1, 0.1, PERCENT),
    Series("CH", "Consumer Climate", 1, 2, MONDAY, "09:00", -32, 2, INDEX),
    Series("CH", "SNB Rate Decision", 3, 3, THURSDAY, "09:30", 0.5, 0.05, RATE),
    Series("CA", "Employment Change", 3, 2, FRIDAY, "08:30", 25, 20, THOUSANDS),
    Series("CA", "Trade Balance", 2, 1, FRIDAY, "08:30", -0.6, 0.7, BILLIONS),
    Series("CA", "Building Permits m/m", 1, 2, TUESDAY, "08:30", 0.8, 2.5, PERCENT),
    Series("CA", "BoC Rate Decision", 3, 4, WEDNESDAY, "09:45", 2.5, 0.1, RATE),
    Series("AU", "RBA Rate Decision", 3, 1, TUESDAY, "14:30", 3.5, 0.1, RATE),
    Series("AU", "Retail Sales m/m", 2, 2, MONDAY, "11:30", 0.4, 0.3, PERCENT),
    Series("AU", "Employment Change", 3, 3, THURSDAY, "11:30", 28, 18, THOUSANDS),
    Series("NZ", "Business Confidence", 2, 4, THURSDAY, "13:00", 52, 4, INDEX),
    Series("NZ", "RBNZ Rate Decision", 3, 2, WEDNESDAY, "14:00", 2.5, 0.1, RATE),
    Series("CN", "Trade Balance", 2, 2, THURSDAY, "11:00", 95, 8, BILLIONS),
    Series("CN", "Manufacturing PMI", 2, 1, MONDAY, "09:30", 49.8, 0.4, INDEX),
    Series("JP", "Bank Holiday", 1, 2, MONDAY, "09:00"),
]
