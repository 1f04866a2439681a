from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from django.db import connection, transaction
from rest_framework.test import APIClient

from accounts.services import create_session


def create_client(token=None):
    client = APIClient(headers={"Authorization": f"Token {token}"} if token else None)
    client.default_format = "json"
    return client


def create_session_client(user):
    return create_client(create_session(user, is_new_account=False).token)


def get_json(response):
    assert response.status_code == 200, response.content
    return response.json()


def get_error(response):
    return response.status_code, response.json().get("code")


@contextmanager
def roll_back_changes():
    with transaction.atomic():
        yield
        connection.check_constraints()  # A commit would check the deferred ones.
        transaction.set_rollback(True)


def call_concurrently(function, arguments):
    """Call `function` with each argument at the same moment, each in its own thread and database connection."""
    barrier = Barrier(len(arguments))

    def call_function(argument):
        barrier.wait()
        try:
            return function(argument)
        finally:
            connection.close()

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_function, arguments))
