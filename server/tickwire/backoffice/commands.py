from flask.cli import AppGroup

staff_commands = AppGroup("staff")
