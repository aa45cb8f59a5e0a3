import { useController, useForm } from "react-hook-form";

import { OptionList } from "@/components/inputs/OptionList";
import { FormTextField } from "@/components/inputs/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { ErrorNotice } from "@/components/states/ErrorNotice";
import { Button } from "@/components/themed/Button";
import { Icon } from "@/components/themed/Icon";
import { translate } from "@/constants/i18n";
import { useSnackbar } from "@/contexts/SnackbarContext";
import { getFieldErrorMessage } from "@/domain/errorText";
import { countCodePoints } from "@/domain/text";
import { useCreateReportMutation } from "@/hooks/queries/moderation";

const MAX_COMMENT_LENGTH = 300;

const REASON_ICONS = {
  spoiled: "food-off-outline",
  inappropriate: "alert-octagon-outline",
  no_show: "account-clock-outline",
  spam: "bullhorn-outline",
  other: "dots-horizontal",
};
const REASON_OPTIONS = Object.entries(REASON_ICONS).map(([value, icon]) => ({
  value,
  label: translate(`report.reasons.${value}`),
  leading: <Icon name={icon} size={24} />,
}));

function validateComment(comment) {
  return countCodePoints(comment) <= MAX_COMMENT_LENGTH || getFieldErrorMessage("max_length");
}

/** A report about a user needs `requestId`: the request, and its chat, through which the two met. */
export function ReportSheet({ targetType, targetId, requestId, onClose }) {
  const { showSuccess } = useSnackbar();
  const createReport = useCreateReportMutation();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: null, comment: "" } });
  const { value: reason, onChange: setReason } = useController({ control, name: "reason" }).field;

  function handleSent() {
    onClose();
    showSuccess(translate("report.sent"));
  }

  const sendReport = handleSubmit((values) =>
    createReport.mutate({ targetType, targetId, requestId, ...values }, { onSuccess: handleSent }),
  );

  return (
    <Sheet
      title={translate(`report.title.${targetType}`)}
      subtitle={translate(targetType === "user" ? "report.subtitleWithChat" : "report.subtitle")}
      onClose={onClose}
    >
      <OptionList
        label={translate("report.reasonLabel")}
        options={REASON_OPTIONS}
        value={reason}
        onChange={setReason}
      />
      <FormTextField
        control={control}
        name="comment"
        rules={{ validate: validateComment }}
        label={translate("report.comment")}
        characterLimit={MAX_COMMENT_LENGTH}
      />
      <ErrorNotice error={createReport.error} />
      <Button
        label={translate("report.send")}
        disabled={!reason}
        isLoading={createReport.isPending}
        onPress={sendReport}
      />
    </Sheet>
  );
}
