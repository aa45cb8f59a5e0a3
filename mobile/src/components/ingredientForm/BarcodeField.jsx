import { useEffect, useState } from "react";
import { useFormContext } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";

import { Notice } from "@/components/themed/Notice";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { getBarcodeValues } from "@/domain/entryValues";
import { useSetEntryValues } from "@/hooks/ingredientForm/useEntryForm";

import { BarcodeScanner } from "./BarcodeScanner";

/** "Scan barcode number": fills the enclosing form from a product, and reports the lookup. */
export function BarcodeField() {
  const { getValues, setFocus } = useFormContext();
  const setEntryValues = useSetEntryValues();
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const [lookupStatus, setLookupStatus] = useState(null);

  useEffect(() => {
    if (lookupStatus && !getValues("name")) {
      setFocus("name");
    }
  }, [lookupStatus, getValues, setFocus]);

  function openScanner() {
    Keyboard.dismiss();
    setIsScannerOpen(true);
  }

  function handleResult({ status, barcode, product }) {
    setIsScannerOpen(false);
    setLookupStatus(status);
    setEntryValues(getBarcodeValues(getValues(), barcode, product));
  }

  function removeBarcode() {
    setLookupStatus(null);
    setEntryValues({ barcode: null });
  }

  return (
    <>
      <TextButton
        label={translate("barcodeEntry.action")}
        icon="barcode-scan"
        onPress={openScanner}
        style={styles.button}
      />
      {lookupStatus && (
        <Notice
          icon={lookupStatus === "found" ? "check-circle" : "barcode"}
          message={translate(`barcodeEntry.${lookupStatus}`)}
        >
          <TextButton label={translate("barcodeEntry.remove")} onPress={removeBarcode} />
        </Notice>
      )}
      {isScannerOpen && (
        <BarcodeScanner onResult={handleResult} onClose={() => setIsScannerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", paddingHorizontal: 4 },
});
