import pytest

from tests.alerts.support import (
    create_event,
    list_notifications,
    list_titles,
    post_reminder,
    update_event,
)


def test_figure_push_lists_the_whole_release_under_its_verdict(client, sweep_at):
    rate = create_event(title="Jobless Rate", forecast="3.5%")
    payrolls = create_event(title="Non-Farm Payrolls", forecast="390K", time=rate.time)
    post_reminder(client, rate, leadMinutes=None, sendsFigure=True)
    update_event(rate, actual="3.6%")
    update_event(payrolls, actual="428K")

    sweep_at(rate.time, seconds=2)

    [push] = list_notifications()
    assert (push.title, push.body, push.link) == (
        "USD: mixed figures",
        "USD Non-Farm Payrolls: 428K\nUSD Jobless Rate: 3.6%",
        f"/event/{payrolls.id}",
    )


@pytest.fixture
def events(app):
    """One release, with its lead first."""
    lead = create_event(title="Non-Farm Payrolls")
    return [lead, *(create_event(title=title, time=lead.time) for title in ("Hours", "Wages"))]


@pytest.mark.parametrize(
    ("reminded_indexes", "arrival_order", "expected_push_counts"),
    [
        ([0, 1, 2], [0, 1, 2], [1, 1, 2]),
        ([0, 1, 2], [1, 0, 2], [0, 1, 2]),
        ([0, 1, 2], [1, 2, 0], [0, 0, 1]),
        ([1, 2], [1, 2, 0], [0, 1, 1]),
        ([1], [1, 2, 0], [1, 1, 1]),
    ],
)
def test_only_the_lead_is_sent_before_the_other_awaited_figures(
    client, events, sweep_at, reminded_indexes, arrival_order, expected_push_counts
):
    for index in reminded_indexes:
        post_reminder(client, events[index], leadMinutes=None, sendsFigure=True)

    push_counts = []
    for seconds, index in enumerate(arrival_order, start=1):
        update_event(events[index], actual="1")
        sweep_at(events[0].time, seconds=seconds)
        push_counts.append(len(list_notifications()))

    assert push_counts == expected_push_counts


def test_held_figure_is_sent_after_the_grouping_delay(client, events, sweep_at):
    for event in events:
        post_reminder(client, event, leadMinutes=None, sendsFigure=True)
    update_event(events[1], actual="34.3")

    sweep_at(events[0].time, seconds=31)

    assert list_titles() == ["USD Hours: 34.3"]


def test_figure_is_sent_in_the_language_of_each_user(client, other_client, events, sweep_at):
    other_client.patch("/me", json={"language": "pl"})
    for recipient in (client, other_client):
        post_reminder(recipient, events[0], leadMinutes=None, sendsFigure=True)
    update_event(events[0], actual="256K")

    sweep_at(events[0].time, seconds=2)

    first_words = {push.user_id: push.body.split()[0] for push in list_notifications()}
    assert first_words == {client.user.id: "Forecast", other_client.user.id: "Prognoza"}
