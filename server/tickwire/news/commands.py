from flask.cli import AppGroup

news_commands = AppGroup("news")
