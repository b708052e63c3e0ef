from tickwire.alerts import news_alerts, reminders, spread_alerts
from tickwire.core.tasks import Task

TASKS = [
    Task(reminders.send_due_reminders, interval_seconds=2),
    Task(reminders.deactivate_past_reminders, interval_seconds=10),
    Task(reminders.delete_old_sent_reminders, interval_seconds=3600),
    Task(news_alerts.send_news_alerts, interval_seconds=2),
    Task(spread_alerts.update_spread_alerts, interval_seconds=10),
]
