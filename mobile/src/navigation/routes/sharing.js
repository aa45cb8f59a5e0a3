import { BlockedUsersScreen } from "@/screens/sharing/BlockedUsersScreen";
import { ListingDetailScreen } from "@/screens/sharing/ListingDetailScreen";
import { ListingFormScreen } from "@/screens/sharing/ListingFormScreen";
import { SetAreaScreen } from "@/screens/sharing/SetAreaScreen";

export const SHARING_ROUTES = {
  BlockedUsers: { component: BlockedUsersScreen, path: "blocked" },
  ListingDetail: {
    component: ListingDetailScreen,
    path: "listings/:listingId",
    getId: ({ params }) => params.listingId,
  },
  ListingForm: { component: ListingFormScreen, isModal: true },
  SetArea: { component: SetAreaScreen, isModal: true },
};
