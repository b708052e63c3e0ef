from flask import Flask


def init_realtime(app: Flask) -> None:
    pass
