import { useState } from "react";

import { Sheet } from "@/components/overlays/Sheet";
import { ErrorNotice } from "@/components/states/ErrorNotice";
import { Button } from "@/components/themed/Button";
import { Notice } from "@/components/themed/Notice";
import { SwitchRow } from "@/components/themed/SwitchRow";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useProfile } from "@/contexts/ProfileContext";
import { useLeaveHouseholdMutation, useRemoveMemberMutation } from "@/hooks/queries/household";

export function LeaveHouseholdSheet({ household, onClose }) {
  const leaveHousehold = useLeaveHouseholdMutation();
  const nextOwner = useProfile().id === household.ownerId && household.members[1];
  return (
    <DepartureSheet
      localeKey="household.leave"
      mutation={leaveHousehold}
      initialRequest={{ takeOwnFood: false }}
      onClose={onClose}
    >
      {nextOwner && (
        <Notice
          icon="key-variant"
          message={translate("household.leave.nextOwner", { name: nextOwner.displayName })}
        />
      )}
    </DepartureSheet>
  );
}

/** The member has no say, so by default they keep what they added. */
export function RemoveMemberSheet({ member, onClose }) {
  const removeMember = useRemoveMemberMutation();
  return (
    <DepartureSheet
      localeKey="household.remove"
      name={member.displayName}
      mutation={removeMember}
      initialRequest={{ memberId: member.id, takeOwnFood: true }}
      onClose={onClose}
    />
  );
}

function DepartureSheet({ localeKey, name, mutation, initialRequest, onClose, children }) {
  const { showSuccess } = useFeedback();
  const [request, setRequest] = useState(initialRequest);
  const getText = (key) => translate(`${localeKey}.${key}`, { name });

  function handleSuccess() {
    onClose();
    showSuccess(getText("success"));
  }

  return (
    <Sheet title={getText("title")} subtitle={getText("message")} onClose={onClose}>
      <SwitchRow
        label={getText("takeOwnFood")}
        icon="basket-outline"
        background="background"
        isOn={request.takeOwnFood}
        onChange={(takeOwnFood) => setRequest({ ...request, takeOwnFood })}
      />
      {children}
      <ErrorNotice error={mutation.error} />
      <Button
        label={getText("confirm")}
        variant="danger"
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(request, { onSuccess: handleSuccess })}
      />
      <Button label={getText("cancel")} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
