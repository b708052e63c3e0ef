import pytest
import sqlalchemy as sa

from tests.news.feeds import build_feed, build_item, import_items, list_articles
from tickwire.core.database import atomic, db
from tickwire.news.models import Article

SAMPLE_ITEM_COUNTS = {
    "boc.xml": 10,
    "boe.xml": 50,
    "boj.xml": 48,
    "ecb.xml": 15,
    "fed_press_all.xml": 20,
    "fxstreet.xml": 30,
    "heise.atom": 15,
    "investinglive.xml": 25,
    "marketwatch.xml": 10,
}


def run_import(app, path, *options, source="Wire"):
    arguments = ["news", "import", str(path), "--source", source, *options]
    return app.test_cli_runner().invoke(args=arguments)


@pytest.fixture
def feed_path(tmp_path):
    path = tmp_path / "feed.xml"
    path.write_bytes(build_feed(build_item("First"), build_item("Second")))
    return path


@pytest.mark.parametrize(("file_name", "count"), SAMPLE_ITEM_COUNTS.items())
def test_sample_imports_twice_without_duplicates(app, sample_directory, file_name, count):
    outputs = [run_import(app, sample_directory / "news" / file_name).output for _ in range(2)]

    assert outputs == [
        f"{count} items: {count} created, 0 updated, 0 unchanged\n",
        f"{count} items: 0 created, 0 updated, {count} unchanged\n",
    ]


def test_options_set_kind_and_category(app, guest, feed_path):
    run_import(app, feed_path, "--kind", "analysis", "--category", "metals")

    assert len(list_articles(guest, kind="analysis", category="metals")) == 2


def test_truncated_file_names_file_and_line_and_stores_nothing(app, guest, feed_path):
    feed_path.write_bytes(feed_path.read_bytes()[:-40])

    result = run_import(app, feed_path)

    assert result.exit_code == 1
    assert f"{feed_path}: line 4: the document is truncated" in result.output
    assert list_articles(guest) == []


def test_blank_source_is_refused(app, feed_path):
    assert "Invalid value for --source" in run_import(app, feed_path, source=" ").output


def test_unknown_time_zone_is_refused(app, feed_path):
    output = run_import(app, feed_path, "--time-zone", "Mars/Base").output

    assert "Invalid value for --time-zone" in output


def test_time_zone_option_applies_to_a_date_without_a_zone(app, guest, feed_path):
    feed_path.write_bytes(build_feed(build_item("First", pubDate="2026-03-02 18:00")))

    run_import(app, feed_path, "--time-zone", "Asia/Tokyo")

    assert list_articles(guest)[0]["publishedAt"] == "2026-03-02T09:00:00Z"


def test_unreadable_date_prints_a_warning(app, feed_path):
    feed_path.write_bytes(build_feed(build_item("First", pubDate="yesterday")))

    assert "the date 'yesterday' of 'First' is unreadable" in run_import(app, feed_path).stderr


def test_retag_restores_the_tags(app, guest):
    import_items(build_item("Sterling climbs"))
    with atomic():
        db.session.execute(sa.update(Article).values(symbols=[], currencies=[]))

    app.test_cli_runner().invoke(args=["news", "retag"])

    assert list_articles(guest)[0]["symbols"] == ["GBP/USD"]
