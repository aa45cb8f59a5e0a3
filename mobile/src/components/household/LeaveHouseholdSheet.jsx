import { useState } from "react";

import { Sheet } from "@/components/overlays/Sheet";
import { ErrorNotice } from "@/components/states/ErrorNotice";
import { Button } from "@/components/themed/Button";
import { Notice } from "@/components/themed/Notice";
import { SwitchRow } from "@/components/themed/SwitchRow";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useSnackbar } from "@/contexts/SnackbarContext";
import { useLeaveHouseholdMutation } from "@/hooks/queries/household";

export function LeaveHouseholdSheet({ household, onClose }) {
  const isOwner = useProfile().id === household.ownerId;
  const nextOwner = isOwner ? household.members[1] : undefined;
  const leaveHousehold = useLeaveHouseholdMutation();
  const { showSuccess } = useSnackbar();
  const [takeOwnFood, setTakeOwnFood] = useState(false);

  function handleSuccess() {
    onClose();
    showSuccess(translate("household.leave.success"));
  }

  return (
    <Sheet
      title={translate("household.leave.title")}
      subtitle={translate("household.leave.message")}
      onClose={onClose}
    >
      <SwitchRow
        label={translate("household.leave.takeOwnFood")}
        icon="basket-outline"
        background="background"
        isOn={takeOwnFood}
        onChange={setTakeOwnFood}
      />
      {nextOwner && (
        <Notice
          icon="key-variant"
          message={translate("household.leave.nextOwner", { name: nextOwner.displayName })}
        />
      )}
      <ErrorNotice error={leaveHousehold.error} />
      <Button
        label={translate("household.leave.confirm")}
        variant="danger"
        isLoading={leaveHousehold.isPending}
        onPress={() => leaveHousehold.mutate({ takeOwnFood }, { onSuccess: handleSuccess })}
      />
      <Button label={translate("household.leave.cancel")} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
