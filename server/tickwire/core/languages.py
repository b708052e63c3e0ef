"""The languages of the app, of pushes and of mails."""

from enum import StrEnum


class Language(StrEnum):
    ENGLISH = "en"
    CHINESE = "zh"
    ARABIC = "ar"
    INDONESIAN = "id"
    CZECH = "cs"
    FRENCH = "fr"
    POLISH = "pl"
    SPANISH = "es"
    ITALIAN = "it"
    KOREAN = "ko"
    MALAY = "ms"
    THAI = "th"
