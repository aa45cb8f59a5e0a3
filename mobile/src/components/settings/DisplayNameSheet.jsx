import { useForm } from "react-hook-form";

import { FormTextField } from "@/components/inputs/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { ErrorNotice } from "@/components/states/ErrorNotice";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { getLengthError } from "@/domain/text";
import { useUpdateProfileMutation } from "@/hooks/queries/profile";

function validateDisplayName(text) {
  return !getLengthError(text, { minLength: 2, maxLength: 20 }) || translate("displayName.invalid");
}

export function DisplayNameSheet({ onSaved, onClose }) {
  const { displayName } = useProfile();
  const updateProfile = useUpdateProfileMutation();
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { displayName },
  });
  const saveName = handleSubmit((values) =>
    updateProfile.mutate(values, { onSuccess: () => onSaved() }),
  );

  return (
    <Sheet
      title={translate("displayName.title")}
      subtitle={translate("displayName.hint")}
      hasChanges={formState.isDirty}
      onOpen={() => setFocus("displayName")}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="displayName"
        rules={{ validate: validateDisplayName }}
        label={translate("displayName.label")}
        autoCapitalize="words"
        autoComplete="given-name"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      <ErrorNotice error={updateProfile.error} />
      <Button
        label={translate("common.save")}
        isLoading={updateProfile.isPending}
        onPress={saveName}
      />
    </Sheet>
  );
}
