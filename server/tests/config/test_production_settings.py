import secrets
import subprocess
import sys

from django.conf import settings

from config.celery import app

ENVIRONMENT = {
    "PUBLIC_URL": "https://api.hemlist.example",
    "DATABASE_URL": "postgres:///hemlist",
    "REDIS_URL": settings.REDIS_URL,
    "EMAIL_HOST": "smtp.hemlist.example",
    "EMAIL_FROM": "sign-in@hemlist.example",
    "APPLE_BUNDLE_ID": "app.hemlist",
}


def run_deployment_check(environment):
    command = [sys.executable, settings.BASE_DIRECTORY / "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(command, env=environment, capture_output=True, text=True, check=False)


def test_deployment_check_is_clean():
    result = run_deployment_check({**ENVIRONMENT, "SECRET_KEY": secrets.token_urlsafe(50)})

    assert result.returncode == 0, result.stderr


def test_server_refuses_to_start_without_a_secret_key():
    result = run_deployment_check(ENVIRONMENT)

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr


def test_every_scheduled_task_exists():
    app.autodiscover_tasks(force=True)

    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(app.tasks)


def test_development_routes_are_absent(anonymous_client):
    assert anonymous_client.post("/dev/session", {"email": "seller@example.com"}).status_code == 404
