import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Box } from "@/components/themed/Box";
import { CountBadge } from "@/components/themed/CountBadge";
import { Divider } from "@/components/themed/Divider";
import { Icon } from "@/components/themed/Icon";
import { TransitionView } from "@/components/themed/Motion";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { LARGE_FONT_SCALE } from "@/constants/typography";
import { useServices } from "@/contexts/ServicesContext";
import { useSharingUnreadCount } from "@/hooks/queries/sharingUnread";

const TABS = {
  Fridge: { icon: "fridge", hasAdBanner: true },
  Recipes: { icon: "pot-steam", hasAdBanner: true },
  Shopping: { icon: "basket", hasAdBanner: false },
  Share: { icon: "hand-heart", hasAdBanner: true },
};

/** iOS has no trait for a tab, so there a tab is a button whose value names its position. */
export const TAB_ROLE = Platform.select({ ios: "button", default: "tab" });

export function TabBar({ state, navigation, insets }) {
  const { AdBanner, haptics } = useServices();
  const sharingUnreadCount = useSharingUnreadCount();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const selectedRoute = state.routes[state.index];

  function selectRoute(route) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (route !== selectedRoute) {
      haptics.signalSelection();
      navigation.navigate(route.name);
    }
  }

  return (
    <Box
      background="surface"
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS[selectedRoute.name].hasAdBanner && <AdBanner />}
      <Divider />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            positionText={translate("common.tabPosition", {
              position: index + 1,
              total: state.routes.length,
            })}
            unreadCount={route.name === "Share" ? sharingUnreadCount : 0}
            isSelected={route === selectedRoute}
            onPress={() => selectRoute(route)}
          />
        ))}
      </View>
    </Box>
  );
}

function Tab({ name, positionText, unreadCount, isSelected, onPress }) {
  const { icon } = TABS[name];
  const label = translate(`tabs.${name}`);
  const color = isSelected ? "primary" : "onSurfaceVariant";
  const pillStyle = { opacity: isSelected ? 1 : 0, transform: [{ scaleX: isSelected ? 1 : 0.5 }] };

  return (
    <Touchable
      role={TAB_ROLE}
      label={translate("common.withUnreadCount", { label, count: unreadCount })}
      aria-selected={isSelected}
      aria-valuetext={Platform.select({ ios: positionText })}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.indicator}>
        <TransitionView targetStyle={pillStyle} style={StyleSheet.absoluteFill}>
          <Box background="primaryContainer" style={styles.pill} />
        </TransitionView>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <Text
        variant="labelMedium"
        weight={isSelected ? "bold" : "medium"}
        color={color}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", paddingHorizontal: 8 },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingVertical: 7 },
  pill: { flex: 1, borderRadius: 15 },
  indicator: { width: 54, height: 30, alignItems: "center", justifyContent: "center" },
  badge: { position: "absolute", top: -5, right: -5 },
});
