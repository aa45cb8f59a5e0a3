"""The transactions of a request. Each takes its locks, then calls the state machine."""

from uuid import UUID

from django.db import transaction

from crispin.accounts.models import User
from crispin.common.errors import ConflictError
from crispin.sharing import state_machine
from crispin.sharing.locks import (
    lock_listing,
    lock_participant,
    lock_received_request,
    lock_request,
)
from crispin.sharing.models import ShareRequest
from crispin.sharing.selectors import list_visible_listings, list_visible_requests


@transaction.atomic
def create_request(*, receiver: User, listing_id: UUID, request_id: UUID, message: str) -> None:
    lock_participant(receiver)
    listing = lock_listing(listing_id, among=list_visible_listings(receiver))
    if request := ShareRequest.objects.filter(id=request_id).first():
        if (request.receiver_id, request.listing_id) != (receiver.id, listing_id):
            raise ConflictError("id_conflict", "id belongs to another request.")
        return
    state_machine.create_request(listing, request_id=request_id, receiver=receiver, message=message)


@transaction.atomic
def accept_request(*, sharer: User, request_id: UUID) -> None:
    state_machine.accept_request(lock_received_request(sharer, request_id))


@transaction.atomic
def decline_request(*, sharer: User, request_id: UUID) -> None:
    state_machine.decline_request(lock_received_request(sharer, request_id))


@transaction.atomic
def cancel_reservation(*, sharer: User, request_id: UUID) -> None:
    state_machine.cancel_reservation(lock_received_request(sharer, request_id))


@transaction.atomic
def withdraw_request(*, receiver: User, request_id: UUID) -> None:
    requests = list_visible_requests(receiver).filter(receiver=receiver)
    state_machine.withdraw_request(lock_request(request_id, among=requests))
