import pytest


@pytest.fixture
def run_command(app):
    def run(*arguments):
        with app.app_context():
            return app.test_cli_runner().invoke(
                args=list(map(str, arguments)), catch_exceptions=False
            )

    return run


@pytest.fixture
def import_history(run_command):
    def run_import(path, frame, time_zone=None, symbol="EUR/USD", replace=False):
        options = ["--symbol", symbol, "--frame", frame]
        options += ["--time-zone", time_zone] if time_zone else []
        options += ["--replace"] if replace else []
        return run_command("candles", "import", path, *options)

    return run_import


@pytest.fixture
def import_text(import_history, tmp_path):
    def run_import(text, *options, encoding="utf-8", **named_options):
        path = tmp_path / "history.csv"
        path.write_text(text, encoding=encoding)
        return import_history(path, *options, **named_options)

    return run_import
