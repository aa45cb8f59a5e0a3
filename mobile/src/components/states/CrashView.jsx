import { hide as hideSplashScreen } from "expo-splash-screen";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Box } from "@/components/themed/Box";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";

import { StateView } from "./StateView";

/** The error boundary's fallback. Resetting mounts the app again from its stored data. */
export function CrashView({ resetErrorBoundary }) {
  return (
    <Box background="background" onLayout={() => hideSplashScreen()} style={styles.container}>
      <SafeAreaView style={styles.container}>
        <StateView
          pose="concerned"
          title={translate("states.crashTitle")}
          message={translate("states.crashMessage")}
        >
          <Button label={translate("states.crashAction")} onPress={resetErrorBoundary} />
        </StateView>
      </SafeAreaView>
    </Box>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
