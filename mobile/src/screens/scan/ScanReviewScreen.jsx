import { useState } from "react";

import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { DoubleTapGuard } from "@/components/overlays/DoubleTapGuard";
import { PurchaseDateCard } from "@/components/scan/PurchaseDateCard";
import { ReviewSections } from "@/components/scan/ReviewSections";
import { AddRowSheet, EditRowSheet } from "@/components/scan/ReviewSheets";
import { ReviewSummary } from "@/components/scan/ReviewSummary";
import { Button } from "@/components/themed/Button";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useScanReview } from "@/hooks/scan/useScanReview";

/** Going back keeps the draft, which the Fridge tab then offers to finish. */
export function ScanReviewScreen({ navigation }) {
  const review = useScanReview({ onSaved: () => navigation.popTo("Tabs", { screen: "Fridge" }) });
  // Null, or `{ type: "edit" | "add" | "retake" | "discard", row? }`.
  const [overlay, setOverlay] = useState(null);
  const [unaddedText, setUnaddedText] = useState("");
  const { draft } = review;
  if (!draft) {
    return null;
  }

  const closeOverlay = () => setOverlay(null);

  function closeAddSheet(text) {
    setUnaddedText(text);
    closeOverlay();
  }

  function discardReview() {
    review.discardDraft();
    if (overlay.type === "retake") {
      navigation.replace("Scan");
    } else {
      navigation.goBack();
    }
  }

  const retakeButton = (
    <TextButton
      label={translate("scanReview.retake")}
      onPress={() => setOverlay({ type: "retake" })}
    />
  );
  const checkedCount = draft.rows.filter((row) => row.isChecked).length;
  const saveButton = (
    <>
      <Button
        label={translate("scanReview.save", { count: checkedCount })}
        disabled={checkedCount === 0}
        isLoading={review.isSaving}
        onPress={review.saveDraft}
      />
      {overlay === null && <DoubleTapGuard />}
    </>
  );

  return (
    <Screen
      header={<StackHeader title={translate("scanReview.title")} trailing={retakeButton} />}
      footer={saveButton}
    >
      <ScreenScrollView>
        <ReviewSummary draft={draft} />
        <PurchaseDateCard purchasedOn={draft.purchasedOn} onChange={review.setPurchaseDate} />
        <ReviewSections review={review} onEditRow={(row) => setOverlay({ type: "edit", row })} />
        <Button
          isSmall
          label={translate("scanReview.addMissed")}
          icon="plus"
          variant="text"
          onPress={() => setOverlay({ type: "add" })}
        />
        <Button
          isSmall
          label={translate("scanReview.discard")}
          variant="dangerText"
          onPress={() => setOverlay({ type: "discard" })}
        />
      </ScreenScrollView>
      {overlay?.type === "edit" && (
        <EditRowSheet review={review} row={overlay.row} onClose={closeOverlay} />
      )}
      {overlay?.type === "add" && (
        <AddRowSheet review={review} initialText={unaddedText} onClose={closeAddSheet} />
      )}
      {(overlay?.type === "retake" || overlay?.type === "discard") && (
        <ConfirmDialog
          icon="playlist-remove"
          title={translate("scanReview.confirm.title")}
          message={translate("scanReview.confirm.message")}
          confirmLabel={translate(`scanReview.confirm.${overlay.type}`)}
          cancelLabel={translate("scanReview.confirm.cancel")}
          onConfirm={discardReview}
          onCancel={closeOverlay}
        />
      )}
    </Screen>
  );
}
