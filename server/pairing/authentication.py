from drf_spectacular.authentication import TokenScheme

from accounts.authentication import HashedTokenAuthentication
from pairing.models import ExtensionToken


class ExtensionTokenAuthentication(HashedTokenAuthentication):
    """Reads its own table, so an extension's token is unknown to every route that does not name this class."""

    model = ExtensionToken


class ExtensionTokenScheme(TokenScheme):  # type: ignore[no-untyped-call]
    target_class = "pairing.authentication.ExtensionTokenAuthentication"
    name = "extensionTokenAuth"
    priority = 1
