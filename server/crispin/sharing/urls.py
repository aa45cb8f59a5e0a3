from django.urls import path

from crispin.sharing.views import listings, requests, users

urlpatterns = [
    path("blocks", users.BlocksView.as_view()),
    path("blocks/<uuid:user_id>", users.BlockView.as_view()),
    path("household/listings", listings.HouseholdListingsView.as_view()),
    path("listings", listings.NewListingView.as_view()),
    path("listings/nearby", listings.NearbyListingsView.as_view()),
    path("listings/<uuid:listing_id>", listings.ListingView.as_view()),
    path("listings/<uuid:listing_id>/cancel", listings.CancelListingView.as_view()),
    path("listings/<uuid:listing_id>/given", listings.MarkGivenView.as_view()),
    path("listings/<uuid:listing_id>/read", listings.MarkListingReadView.as_view()),
    path("listings/<uuid:listing_id>/relist", listings.RelistView.as_view()),
    path("listings/<uuid:listing_id>/requests", requests.NewRequestView.as_view()),
    path("me/area", users.AreaView.as_view()),
    path("me/listings", listings.OwnListingsView.as_view()),
    path("me/requests", requests.SentRequestsView.as_view()),
    path("requests/unread", requests.UnreadCountsView.as_view()),
    path("requests/<uuid:request_id>/accept", requests.AcceptRequestView.as_view()),
    path("requests/<uuid:request_id>/cancel", requests.CancelReservationView.as_view()),
    path("requests/<uuid:request_id>/decline", requests.DeclineRequestView.as_view()),
    path("requests/<uuid:request_id>/withdraw", requests.WithdrawRequestView.as_view()),
]
