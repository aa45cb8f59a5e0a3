import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { LoadingPlaceholder, PlaceholderBlock } from "@/components/states/LoadingPlaceholder";

export function ChatPlaceholder() {
  return (
    <Screen header={<StackHeader />} footer={<PlaceholderBlock height={48} borderRadius={16} />}>
      <LoadingPlaceholder style={styles.messages}>
        <PlaceholderBlock width="72%" height={66} borderRadius={20} />
        <View style={styles.ownMessage}>
          <PlaceholderBlock width="64%" height={66} borderRadius={20} />
        </View>
        <PlaceholderBlock width="52%" height={44} borderRadius={20} />
      </LoadingPlaceholder>
    </Screen>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1, justifyContent: "flex-end", gap: 20, padding: 16 },
  ownMessage: { alignItems: "flex-end" },
});
