from flask.cli import AppGroup

calendar_commands = AppGroup("calendar")
