from tests.alerts.support import create_event, list_notifications, post_reminder, update_event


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
