import { useNavigation } from "@react-navigation/native";
import { FormProvider, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { FormTextField } from "@/components/inputs/TextField";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { UnsavedChangesDialog } from "@/components/overlays/UnsavedChangesDialog";
import { DisplayNameSheet } from "@/components/settings/DisplayNameSheet";
import { ErrorNotice } from "@/components/states/ErrorNotice";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { getFormMode, getOfferedFood, MAX_LENGTHS } from "@/domain/listingForm";
import { useDisplayNameGuard } from "@/hooks/sharing/useDisplayNameGuard";
import { setServerErrors, useListingForm } from "@/hooks/sharing/useListingForm";
import { useSaveListing } from "@/hooks/sharing/useSaveListing";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";

import { IngredientShortcuts } from "./IngredientShortcuts";
import { EnteredFoodFields, SharedAmountField } from "./ListingFoodFields";
import { ListingPhotoField } from "./ListingPhotoField";
import { PickupAreaField, PickupWindowFields } from "./PickupFields";
import { PostingNotice } from "./PostingNotice";

/** `source` is `{ ingredient?, listing? }`. */
export function ListingForm({ source, areaCell, draft }) {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const isOnline = useIsOnline();
  const mode = getFormMode(source);
  const form = useListingForm(source, draft);
  const { isDirty, dirtyFields, errors } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty || Boolean(draft));
  const { runWithDisplayName, nameSheetProps } = useDisplayNameGuard();
  const saveListing = useSaveListing({
    source,
    onPhotoUploaded: (photo) => form.setValue("photo", photo),
  });

  function handleSaved(listing) {
    guard.allowLeaving();
    showSuccess(translate(`sharing.form.saved.${mode}`));
    navigation.popTo("ListingDetail", { listingId: listing.id });
  }

  const submitForm = form.handleSubmit((values) => {
    const callbacks = { onSuccess: handleSaved, onError: (error) => setServerErrors(form, error) };
    Keyboard.dismiss();
    runWithDisplayName(() => saveListing.mutate({ values, areaCell }, callbacks));
  });

  // A shortcut replaces the form, so it is offered only while at most the title would be lost.
  const hasShortcuts =
    mode === "create" && !draft && Object.keys(dirtyFields).every((name) => name === "title");
  const hasFieldErrors = Object.keys(errors).length > 0;
  const footer = (
    <>
      <ErrorNotice error={hasFieldErrors ? { code: "validation_error" } : saveListing.error} />
      <Button
        label={translate(`sharing.form.submit.${mode}`)}
        disabled={!isOnline}
        isLoading={saveListing.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      background="surface"
      header={<StackHeader isModal title={translate(`sharing.form.title.${mode}`)} />}
      footer={footer}
    >
      <FormProvider {...form}>
        <Fields source={source} areaCell={areaCell} hasShortcuts={hasShortcuts} />
      </FormProvider>
      {nameSheetProps && <DisplayNameSheet {...nameSheetProps} />}
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

function Fields({ source, areaCell, hasShortcuts }) {
  const { ingredient } = source;
  const food = getOfferedFood(useWatch(), source);
  return (
    <ScreenScrollView>
      <PostingNotice source={source} />
      <ListingPhotoField food={food} ingredient={ingredient} />
      <FormTextField name="title" label={translate("sharing.fields.title")} />
      {hasShortcuts && !ingredient && <IngredientShortcuts />}
      {ingredient ? (
        <SharedAmountField ingredient={ingredient} />
      ) : (
        <EnteredFoodFields food={food} />
      )}
      <FormTextField
        name="description"
        label={translate("sharing.fields.description")}
        multiline
        characterLimit={MAX_LENGTHS.description}
      />
      <PickupWindowFields food={food} />
      <PickupAreaField areaCell={areaCell} />
    </ScreenScrollView>
  );
}
