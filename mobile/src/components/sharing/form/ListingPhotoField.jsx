import { Image } from "expo-image";
import { useController, useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { FieldError } from "@/components/inputs/FieldError";
import { Button } from "@/components/themed/Button";
import { IconButton } from "@/components/themed/IconButton";
import { Notice } from "@/components/themed/Notice";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { describeFoodDate } from "@/domain/ingredientText";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";

export function ListingPhotoField({ food, ingredient }) {
  const today = useToday();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name: "photo" });
  const { value: photo, onChange: setPhoto } = field;
  const picker = usePhotoPicker({ onPhoto: setPhoto, getDraft: getValues });

  return (
    <FieldError message={fieldState.error?.message}>
      <View style={styles.row}>
        <View>
          <FoodTile food={food} photoKey={photo?.key} size={96} />
          {photo?.uri && <Image source={photo.uri} style={styles.localPhoto} />}
          {photo && (
            <IconButton
              label={translate("sharing.form.removePhoto")}
              icon="close"
              isOutlined
              hitSlop={8}
              onPress={() => setPhoto(null)}
              style={styles.removeButton}
            />
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="titleMedium">
            {translate(`sharing.form.origin.${ingredient?.storage ?? "none"}`)}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {ingredient ? describeFoodDate(ingredient, today) : translate("sharing.form.photoHint")}
          </Text>
          <View style={styles.buttons}>
            <Button
              label={translate(photo ? "sharing.form.retakePhoto" : "sharing.form.takePhoto")}
              icon="camera-plus-outline"
              variant="tonal"
              isSmall
              isLoading={picker.isPicking}
              onPress={picker.takePhoto}
              style={styles.cameraButton}
            />
            <IconButton
              label={translate("sharing.form.choosePhoto")}
              icon="image-outline"
              color="onPrimaryContainer"
              background="primaryContainer"
              hitSlop={4}
              disabled={picker.isPicking}
              onPress={picker.choosePhoto}
              style={styles.galleryButton}
            />
          </View>
        </View>
      </View>
      {picker.isCameraDenied && (
        <Notice
          icon="camera-off-outline"
          message={translate("sharing.form.cameraDenied")}
          style={styles.notice}
        >
          <TextButton
            label={translate("common.openSettings")}
            onPress={picker.openCameraSettings}
          />
        </Notice>
      )}
    </FieldError>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14 },
  localPhoto: { position: "absolute", inset: 0, borderRadius: 16 },
  removeButton: { position: "absolute", top: 4, right: 4, width: 32, height: 32 },
  texts: { flex: 1 },
  buttons: { flexDirection: "row", alignItems: "center", gap: 8, marginTop: 8 },
  cameraButton: { flexShrink: 1 },
  galleryButton: { width: 40, height: 40, borderRadius: 12 },
  notice: { marginTop: 10 },
});
