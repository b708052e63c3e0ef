class LoggingMailer:
    pass
