import re
from pathlib import Path

import pytest

from tickwire.settings import Settings, load_settings

MANUAL_PATH = Path(__file__).parents[3] / "docs" / "deployment.md"
SETTING_ROW_PATTERN = r"^\| `([A-Z_]+)` +\| (\S+)"


def test_manual_lists_every_setting_and_whether_it_is_required():
    section = MANUAL_PATH.read_text().partition("\n## Settings")[2].partition("\n## ")[0]
    rows = re.findall(SETTING_ROW_PATTERN, section, re.MULTILINE)

    assert {name: default == "required" for name, default in rows} == {
        name.upper(): field.is_required() for name, field in Settings.model_fields.items()
    }


@pytest.mark.parametrize("name", ["SECRET_KEY", "NEWS_FEEDS", "DOCUMENT_ENCRYPTION_KEYS"])
def test_invalid_setting_is_named_without_its_value(monkeypatch, caplog, name):
    monkeypatch.setenv(name, "{private")

    with pytest.raises(SystemExit):
        load_settings()

    assert name in caplog.text.upper()
    assert "private" not in caplog.text
