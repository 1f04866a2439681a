from typing import Any

import psycopg
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql
from redis import Redis, RedisError


class Command(BaseCommand):
    help = "Check that PostgreSQL and Redis are reachable, then create and migrate the database."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="First drop the database and the prefixed Redis keys.")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            prepare_redis(should_reset=options["reset"])
            create_database(should_reset=options["reset"])
        except RedisError as error:
            raise CommandError(f"Redis is unreachable. Start it or set REDIS_URL. ({error})") from error
        except psycopg.OperationalError as error:
            reason = str(error).splitlines()[0]
            raise CommandError(f"PostgreSQL is unreachable. Start it or set DATABASE_URL. ({reason})") from error
        call_command("migrate", verbosity=0, skip_checks=True)


def prepare_redis(*, should_reset: bool) -> None:
    with Redis.from_url(settings.REDIS_URL) as redis:
        redis.ping()
        if should_reset:
            for key in redis.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*"):
                redis.delete(key)


def create_database(*, should_reset: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as server:
        if should_reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
