import { FormProvider } from "react-hook-form";

import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { UnsavedChangesDialog } from "@/components/overlays/UnsavedChangesDialog";

/** The frame of the add and edit forms. `guard` is the result of `useUnsavedChangesGuard`. */
export function EntryFormLayout({ title, form, guard, footer, children }) {
  return (
    <Screen background="surface" header={<StackHeader isModal title={title} />} footer={footer}>
      <ScreenScrollView>
        <FormProvider {...form}>{children}</FormProvider>
      </ScreenScrollView>
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}
