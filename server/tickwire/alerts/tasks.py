from tickwire.alerts import reminders
from tickwire.background import periodic_task


@periodic_task(seconds=2)
def send_due_reminders() -> None:
    reminders.send_due_reminders()


@periodic_task(seconds=10)
def deactivate_obsolete_reminders() -> None:
    reminders.deactivate_obsolete_reminders()


@periodic_task(seconds=3600)
def delete_old_sent_reminders() -> None:
    reminders.delete_old_sent_reminders()
