import { ButlerAvatar } from "@/components/artwork/Butler";
import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { Sheet } from "@/components/overlays/Sheet";
import { Button } from "@/components/themed/Button";
import { SwitchRow } from "@/components/themed/SwitchRow";
import { formatList, translate } from "@/constants/i18n";
import { useListedFoodGuard } from "@/hooks/sharing/useListedFoodGuard";
import { useButlerLine } from "@/hooks/useButler";

import { PortionStepper } from "./PortionStepper";
import { RemainderRow } from "./RemainderRow";

/** `form` is the result of `useCookingForm`. The screen holds it, so closing loses no edit. */
export function MarkCookedSheet({ form, onClose }) {
  const { confirmRemoval, dialogProps } = useListedFoodGuard();
  const usedUpNames = formatList(form.usedUpLines.map((line) => line.name));

  async function handleSubmit() {
    if (await confirmRemoval(form.usedUpPacks)) {
      onClose();
      form.submitForm();
    }
  }

  return (
    <Sheet
      title={useButlerLine("recipes.cooked.title")}
      subtitle={translate("recipes.cooked.question", { count: form.rows.length })}
      leading={<ButlerAvatar pose="happy" size={56} />}
      footer={
        <Button
          label={translate("recipes.cooked.submit")}
          icon="check"
          disabled={!form.isValid}
          onPress={handleSubmit}
        />
      }
      onClose={onClose}
    >
      {form.rows.map((row) => (
        <RemainderRow
          key={row.pack.id}
          row={row}
          onChangeText={(text) => form.setRowText(row.pack, text)}
        />
      ))}
      <PortionStepper
        label={translate("recipes.cooked.leftovers")}
        icon="food-takeout-box-outline"
        background="background"
        count={form.leftoverPortionCount}
        minCount={0}
        onChange={form.setLeftoverPortionCount}
      />
      {form.usedUpLines.length > 0 && (
        <SwitchRow
          label={translate("recipes.cooked.restock", { names: usedUpNames })}
          icon="basket-plus-outline"
          background="background"
          isOn={form.shouldRestock}
          onChange={form.setShouldRestock}
        />
      )}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </Sheet>
  );
}
