from django.core.management import call_command


def test_openapi_document_is_current(settings, tmp_path):
    """Regenerate it with `manage.py spectacular --settings dev.settings --file openapi.yaml`."""
    call_command("spectacular", "--validate", "--fail-on-warn", "--file", tmp_path / "openapi.yaml")

    assert (settings.BASE_DIRECTORY / "openapi.yaml").read_bytes() == (tmp_path / "openapi.yaml").read_bytes()


def test_migrations_are_current(db, capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"
