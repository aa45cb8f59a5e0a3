import { useForm } from "react-hook-form";

import { FormTextField } from "@/components/inputs/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { Button } from "@/components/themed/Button";
import { Notice } from "@/components/themed/Notice";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { getErrorMessage } from "@/domain/errorText";
import { parseInviteCode } from "@/domain/inviteCode";
import { useJoinHouseholdMutation } from "@/hooks/queries/household";

function validateCode(text) {
  return parseInviteCode(text) !== null || translate("household.join.invalidLength");
}

export function JoinHouseholdSheet({ household, onClose }) {
  const joinHousehold = useJoinHouseholdMutation();
  const { showSuccess } = useFeedback();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { code: "" },
  });

  function handleSuccess(joinedHousehold) {
    if (joinedHousehold.id === household.id) {
      setError("code", { message: translate("household.join.ownCode") });
      return;
    }
    onClose();
    const [owner] = joinedHousehold.members;
    showSuccess(translate("household.join.success", { name: owner.displayName }));
  }

  const submitCode = handleSubmit(({ code }) =>
    joinHousehold.mutate(
      { code: parseInviteCode(code) },
      {
        onSuccess: handleSuccess,
        onError: (error) => setError("code", { message: getErrorMessage(error) }),
      },
    ),
  );

  return (
    <Sheet
      title={translate("household.join.title")}
      subtitle={translate("household.join.hint")}
      hasChanges={formState.isDirty}
      onOpen={() => setFocus("code")}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="code"
        rules={{ validate: validateCode }}
        label={translate("household.join.codeLabel")}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={joinHousehold.isPending ? undefined : submitCode}
      />
      <Notice message={translate("household.join.effect", { count: household.members.length })} />
      <Button
        label={translate("household.join.submit")}
        isLoading={joinHousehold.isPending}
        onPress={submitCode}
      />
    </Sheet>
  );
}
