from dev.harness.processes import wait_until

EVENT_COUNT = 300
PUBLISH_SCRIPT = f"""
from api.events import ExtensionPaired, publish_event
user = User.objects.latest("created_at")
for _ in range({EVENT_COUNT}):
    publish_event(user.id, ExtensionPaired())
"""


def test_events_that_are_published_while_the_api_stalls_all_arrive(stack, seller):
    with stack.suspend_processes("api"):
        stack.run_management_command("shell", "--command", PUBLISH_SCRIPT)

    wait_until(lambda: seller.events.count({"type": "extensionPaired"}) == EVENT_COUNT)
