from crispin.catalog.choices import Category
from crispin.moderation.models import ReportReason, TargetType
from crispin.moderation.reports import create_report
from dev.factories.sharing import ListingFactory, MessageFactory, get_offset_cell
from dev.seed.accounts import SeedAccounts, create_account


def seed_moderation(accounts: SeedAccounts) -> None:
    advert = ListingFactory.create(
        sharer=create_account("FitDeals"),
        title="Slimming shakes",
        quantity_text="12 bottles",
        category=Category.DRINK,
        area_cell=get_offset_cell(north_km=4),
        description="First one free, message me for a price list.",
    )
    create_report(
        reporter=accounts.neighbour,
        target_type=TargetType.LISTING,
        target_id=advert.id,
        reason=ReportReason.SPAM,
    )

    request = MessageFactory.create(
        request__listing__sharer=create_account("Hana"), request__receiver=create_account("Martin")
    ).request
    create_report(
        reporter=request.listing.sharer,
        target_type=TargetType.USER,
        request_id=request.id,
        reason=ReportReason.NO_SHOW,
        comment="I waited for an hour.",
    )
