import tickwire.sources.service  # noqa: F401
