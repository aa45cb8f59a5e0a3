import json

from crispin.chat import export as chat_export
from crispin.sharing import export as sharing_export
from dev.factories.sharing import BlockFactory, MessageFactory, RequestFactory


def test_export_holds_only_the_users_own_rows(user):
    RequestFactory(listing__sharer=user)
    sent_request = RequestFactory(is_accepted=True, receiver=user)
    MessageFactory(request=sent_request)
    MessageFactory(request=sent_request, sender=sent_request.listing.sharer)
    BlockFactory(blocker=user)
    BlockFactory(blocked=user)

    export = sharing_export.export_user_data(user) | chat_export.export_user_data(user)

    row_counts = {name: len(rows) for name, rows in json.loads(json.dumps(export)).items()}
    assert row_counts == {"listings": 1, "shareRequests": 1, "blocks": 1, "chatMessages": 1}
