import { StyleSheet, View } from "react-native";

import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Card } from "@/components/themed/Card";
import { IconTile } from "@/components/themed/IconTile";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

const PRIVACY_SECTION_ICONS = {
  data: "database-lock-outline",
  photos: "camera-outline",
  location: "map-marker-radius-outline",
  people: "account-multiple-outline",
  ads: "storefront-outline",
  control: "door-open",
};

const CREDITS_SECTION_ICONS = {
  shelfLife: "calendar-check-outline",
  products: "barcode",
  recognition: "text-recognition",
  typeface: "format-font",
  pictures: "food-apple-outline",
};

export function PrivacyScreen() {
  return <TextPage localeKey="privacy" sectionIcons={PRIVACY_SECTION_ICONS} />;
}

export function CreditsScreen() {
  return <TextPage localeKey="credits" sectionIcons={CREDITS_SECTION_ICONS} />;
}

function TextPage({ localeKey, sectionIcons }) {
  const { title, sections } = translate(localeKey);
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScreenScrollView>
        {Object.entries(sections).map(([key, section]) => (
          <Card key={key} style={styles.section}>
            <View style={styles.heading}>
              <IconTile icon={sectionIcons[key]} />
              <Text role="heading" variant="titleLarge" style={styles.title}>
                {section.title}
              </Text>
            </View>
            <Text color="onSurfaceVariant">{section.text}</Text>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
});
