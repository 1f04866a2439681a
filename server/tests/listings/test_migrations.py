import pytest
from django.core.management import call_command

from tests.support.clients import get_json


@pytest.mark.django_db(transaction=True)
def test_regeneration_from_the_initial_schema_can_be_undone(api_client, ready_item):
    get_json(api_client.post(f"/items/{ready_item['id']}/regenerate"))
    call_command("migrate", "listings", "0001")

    call_command("migrate")

    item = get_json(api_client.post(f"/items/{ready_item['id']}/regenerate/undo"))
    assert item["description"] == ready_item["description"]
