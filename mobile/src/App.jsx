import { preventAutoHideAsync } from "expo-splash-screen";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CrashView } from "@/components/states/CrashView";
import { AppThemeProvider } from "@/contexts/AppThemeProvider";
import { FeedbackProvider } from "@/contexts/FeedbackContext";
import { ProfileContext } from "@/contexts/ProfileContext";
import { AccountQueryProvider, AnonymousQueryProvider } from "@/contexts/QueryProviders";
import { ServicesContext } from "@/contexts/ServicesContext";
import { SyncProvider } from "@/contexts/SyncContext";
import { TodayProvider } from "@/contexts/TodayContext";
import { useSessionStore } from "@/hooks/store/useSessionStore";
import { useAppStartup } from "@/hooks/useAppStartup";
import { AccountNavigator } from "@/navigation/AccountNavigator";
import { SignInNavigator } from "@/navigation/SignInNavigator";

preventAutoHideAsync();

/** `services` holds everything that touches the device, so each entry point chooses its own. */
export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppThemeProvider>
              <ErrorBoundary FallbackComponent={CrashView}>
                <SessionRoot />
              </ErrorBoundary>
            </AppThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function SessionRoot() {
  const isReady = useAppStartup();
  const profile = useSessionStore((state) => state.profile);
  if (!isReady) {
    return null;
  }
  // The key discards all in-memory state when the account changes.
  return (
    <ProfileContext key={profile?.id} value={profile}>
      <FeedbackProvider>{profile ? <SignedInApp /> : <SignedOutApp />}</FeedbackProvider>
    </ProfileContext>
  );
}

function SignedInApp() {
  return (
    <AccountQueryProvider>
      <TodayProvider>
        <SyncProvider>
          <AccountNavigator />
        </SyncProvider>
      </TodayProvider>
    </AccountQueryProvider>
  );
}

function SignedOutApp() {
  return (
    <AnonymousQueryProvider>
      <SignInNavigator />
    </AnonymousQueryProvider>
  );
}
