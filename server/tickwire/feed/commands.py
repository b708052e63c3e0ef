from flask.cli import AppGroup

feed_commands = AppGroup("feed")
