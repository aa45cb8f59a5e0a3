import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { findAcceptedRequest, isPickupOverdue } from "@/domain/listings";

import { ActionButton } from "./ActionButton";
import { ButtonRow } from "./ButtonRow";

/** The sharer's buttons for a live or expired `listing`. */
export function SharerActions({ listing, onEdit }) {
  const reservation = listing.state === "reserved" && findAcceptedRequest(listing);
  if (reservation) {
    return <ReservationActions key={reservation.id} listing={listing} request={reservation} />;
  }
  if (listing.state === "expired") {
    return <Button label={translate("sharing.detail.relist")} icon="refresh" onPress={onEdit} />;
  }
  return (
    <ButtonRow>
      <ActionButton action="cancelListing" targetId={listing.id} variant="dangerText" />
      {listing.state === "open" && (
        <Button
          label={translate("sharing.form.title.edit")}
          icon="pencil-outline"
          variant="tonal"
          onPress={onEdit}
        />
      )}
    </ButtonRow>
  );
}

function ReservationActions({ listing, request }) {
  const name = request.receiver.displayName;
  return (
    <ButtonRow>
      <ActionButton
        action="cancelReservation"
        targetId={request.id}
        name={name}
        messageKey={isPickupOverdue(listing) ? "overdueMessage" : "message"}
        variant="dangerText"
      />
      <ActionButton
        action="markListingGiven"
        targetId={listing.id}
        name={name}
        icon="gift-outline"
      />
    </ButtonRow>
  );
}
