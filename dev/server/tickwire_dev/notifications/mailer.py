from tickwire.gateways.mailer import Mail


class LoggingMailer:
    def send_mail(self, mail: Mail) -> None:
        attachment = " (with a calendar attachment)" if mail.calendar_attachment else ""
        print(f"Mail to {mail.recipient}{attachment}: {mail.subject}\n{mail.body}", flush=True)
