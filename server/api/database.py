from django.db import connection


def discard_dead_connections() -> None:
    """Close this thread's connection if PostgreSQL has dropped it, and then the pool's other dead ones."""
    if connection.connection is not None and not connection.is_usable():
        connection.close()
        # A restart drops every connection, and each one left in the pool would fail another request or job.
        connection.pool.check()  # type: ignore[attr-defined]
