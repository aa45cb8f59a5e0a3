import { useController, useForm } from "react-hook-form";

import { OptionList } from "@/components/inputs/OptionList";
import { buildLengthRules, FormTextField } from "@/components/inputs/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { ErrorNotice } from "@/components/states/ErrorNotice";
import { Button } from "@/components/themed/Button";
import { Icon } from "@/components/themed/Icon";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useCreateReportMutation } from "@/hooks/queries/moderation";

const MAX_COMMENT_LENGTH = 300;

const REASON_ICONS = {
  spoiled: "food-off-outline",
  inappropriate: "alert-octagon-outline",
  no_show: "account-clock-outline",
  spam: "bullhorn-outline",
  other: "dots-horizontal",
};
const TARGET_REASONS = {
  listing: ["spoiled", "inappropriate", "no_show", "spam", "other"],
  user: ["no_show", "inappropriate", "spam", "other"],
};

function buildReasonOption(reason) {
  return {
    value: reason,
    label: translate(`report.reasons.${reason}`),
    leading: <Icon name={REASON_ICONS[reason]} size={24} />,
  };
}

/** `target` is `{ targetType: "listing", targetId }` or `{ targetType: "user", requestId }`. */
export function ReportSheet({ target, onClose }) {
  const { showSuccess } = useFeedback();
  const createReport = useCreateReportMutation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { reason: null, comment: "" },
  });
  const { value: reason, onChange: setReason } = useController({ control, name: "reason" }).field;

  function handleSent() {
    onClose();
    showSuccess(translate("report.sent"));
  }

  const sendReport = handleSubmit((values) =>
    createReport.mutate({ ...target, ...values }, { onSuccess: handleSent }),
  );

  return (
    <Sheet
      title={translate(`report.title.${target.targetType}`)}
      subtitle={translate(`report.subtitle.${target.targetType}`)}
      hasChanges={formState.dirtyFields.comment}
      footer={
        <>
          <ErrorNotice error={createReport.error} />
          <Button
            label={translate("report.send")}
            disabled={!reason}
            isLoading={createReport.isPending}
            onPress={sendReport}
          />
        </>
      }
      onClose={onClose}
    >
      <OptionList
        label={translate("report.reasonLabel")}
        options={TARGET_REASONS[target.targetType].map(buildReasonOption)}
        value={reason}
        onChange={setReason}
      />
      <FormTextField
        control={control}
        name="comment"
        rules={buildLengthRules({ maxLength: MAX_COMMENT_LENGTH })}
        label={translate("report.comment")}
        multiline
        characterLimit={MAX_COMMENT_LENGTH}
      />
    </Sheet>
  );
}
