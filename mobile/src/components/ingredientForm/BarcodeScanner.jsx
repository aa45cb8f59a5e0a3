import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FormTextField } from "@/components/inputs/TextField";
import { StackHeader } from "@/components/layout/StackHeader";
import { Overlay } from "@/components/overlays/Overlay";
import { Box } from "@/components/themed/Box";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";
import { parseBarcode } from "@/domain/barcode";
import { getFieldErrorMessage } from "@/domain/errorText";
import { useProductLookupMutation } from "@/hooks/queries/products";

import { BarcodeViewfinder } from "./BarcodeViewfinder";

/** Covers the form while mounted. `onResult` receives the result of the product lookup. */
export function BarcodeScanner({ onResult, onClose }) {
  const { haptics, system } = useServices();
  const insets = useSafeAreaInsets();
  const lookup = useProductLookupMutation();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { digits: "" } });

  function lookUpDigits(digits) {
    lookup.mutate(parseBarcode(digits).barcode, { onSuccess: onResult });
  }

  /** A misread fails its check digit and is ignored, so the camera keeps reading. */
  function handleRead(digits) {
    if (lookup.isIdle && parseBarcode(digits).barcode) {
      haptics.signalImpact();
      reset({ digits });
      lookUpDigits(digits);
    }
  }

  function openSettings() {
    system.openSettings();
    onClose();
  }

  const submitDigits = handleSubmit(({ digits }) => lookUpDigits(digits));
  return (
    <Overlay label={translate("barcodeEntry.title")} onClose={onClose}>
      <Box
        background="surface"
        style={[styles.scanner, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <StackHeader isModal title={translate("barcodeEntry.title")} onBack={onClose} />
        <BarcodeViewfinder onRead={handleRead} onOpenSettings={openSettings} />
        <View style={styles.form}>
          <FormTextField
            control={control}
            name="digits"
            rules={{ validate: validateDigits }}
            label={translate("barcodeEntry.number")}
            icon="barcode"
            inputMode="numeric"
            enterKeyHint="search"
            onSubmitEditing={submitDigits}
          />
          <Button
            label={translate("barcodeEntry.lookUp")}
            isLoading={lookup.isPending}
            onPress={submitDigits}
          />
        </View>
      </Box>
    </Overlay>
  );
}

function validateDigits(digits) {
  const { errorCode } = parseBarcode(digits);
  return errorCode ? getFieldErrorMessage(errorCode) : true;
}

const styles = StyleSheet.create({
  scanner: { flex: 1 },
  form: { gap: 10, paddingHorizontal: 16, paddingVertical: 12 },
});
