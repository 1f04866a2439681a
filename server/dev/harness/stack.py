"""A private deployment on loopback, with its own database, Redis server, ports and files."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
from psycopg import sql

from dev.harness.processes import ServerProcess, wait_until
from dev.settings import BASE_DIRECTORY

HOST = "127.0.0.1"
PYTHON_MODULE = (sys.executable, "-m")
UVICORN = (*PYTHON_MODULE, "uvicorn", "config.asgi:application", "--timeout-keep-alive=75")
CELERY = (*PYTHON_MODULE, "celery", "--app", "config.celery")


class Stack:
    def __init__(self, directory: Path, settings_module: str) -> None:
        self.directory = directory
        self.database_name = f"hemlist_harness_{uuid4().hex[:8]}"
        self.redis_port = find_free_port()
        self.api_urls: list[str] = []
        self.processes: list[ServerProcess] = []
        self.environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": settings_module,
            "DATABASE_URL": get_database_url(self.database_name),
            "REDIS_URL": f"redis://{HOST}:{self.redis_port}/0",
            "MEDIA_DIRECTORY": str(directory / "media"),
            "S3_BUCKET": "",
        }

    def start_process(self, role: str, *command: str, ready_text: str, ready_count: int = 1) -> None:
        log_path = self.directory / f"{role}-{len(self.processes)}.log"
        self.processes.append(ServerProcess(role, command, self.environment, log_path, ready_text, ready_count))

    def start_redis(self) -> None:
        options = ("--bind", HOST, "--port", str(self.redis_port), "--save", "", "--dir", str(self.directory))
        self.start_process("redis", "redis-server", *options, ready_text="Ready to accept connections")

    def start_api(self) -> None:
        port = find_free_port()
        self.start_process("api", *UVICORN, f"--host={HOST}", f"--port={port}", ready_text="Uvicorn running")
        self.api_urls.append(f"http://{HOST}:{port}")

    def start_worker(self, concurrency: int) -> None:
        command = (*CELERY, "worker", f"--concurrency={concurrency}", "--loglevel=INFO")
        self.start_process("worker", *command, ready_text="The models are loaded", ready_count=concurrency)

    def start_scheduler(self) -> None:
        command = (*CELERY, "beat", f"--schedule={self.directory / 'schedule'}", "--loglevel=INFO")
        self.start_process("scheduler", *command, ready_text="beat: Starting")

    def list_processes(self, role: str) -> list[ServerProcess]:
        return [process for process in self.processes if process.role == role]

    @contextmanager
    def suspend_processes(self, role: str) -> Iterator[None]:
        for process in self.list_processes(role):
            process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            for process in self.list_processes(role):
                process.send_signal(signal.SIGCONT)

    def wait_until_ready(self) -> None:
        wait_until(lambda: all(process.is_ready() for process in self.processes))

    def run_management_command(self, *arguments: str) -> None:
        subprocess.run([sys.executable, "manage.py", *arguments], cwd=BASE_DIRECTORY, env=self.environment, check=True)

    def read_logs(self) -> str:
        return "".join(process.log_path.read_text() for process in self.processes)

    def drop_database_connections(self) -> None:
        statement = sql.SQL("SELECT pg_terminate_backend(pid, 1000) FROM pg_stat_activity WHERE datname = {}")
        execute_statement(statement.format(self.database_name))

    def close(self) -> None:
        for process in self.processes:
            process.kill()
        execute_statement(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(self.database_name)))


@contextmanager
def open_stack(settings_module: str) -> Iterator[Stack]:
    """Yield a stack with Redis and a migrated database. The caller starts the other processes."""
    # The processes are in their own process groups, so only the clean-up below ends them.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with TemporaryDirectory(prefix="hemlist-") as directory, closing(Stack(Path(directory), settings_module)) as stack:
        try:
            stack.start_redis()
            stack.wait_until_ready()
            stack.run_management_command("prepare_database")
            yield stack
        except Exception as error:
            for process in stack.processes:
                error.add_note(process.format_log_tail())
            raise


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


def get_database_url(database_name: str) -> str:
    """Return the URL of another database on the PostgreSQL server of DATABASE_URL."""
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"


def execute_statement(statement: sql.Composed) -> None:
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)
