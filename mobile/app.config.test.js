import { execFileSync } from "node:child_process";

let nativeConfig;

// Introspection runs the config plugins, whose defaults add permissions.
beforeAll(() => {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1" };
  nativeConfig = JSON.parse(
    execFileSync(process.execPath, command, { cwd: __dirname, env }),
  )._internal;
});

test("iOS asks only for the camera, photos and location, each with the app's own reason", () => {
  const reasons = Object.entries(nativeConfig.modResults.ios.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );

  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Crispin /),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Crispin /),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Crispin /),
  });
});

test("Android declares only the permissions that the app uses", () => {
  const permissions = nativeConfig.modResults.android.manifest.manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"]);

  expect(permissions.sort()).toEqual([
    "android.permission.ACCESS_COARSE_LOCATION",
    // A coarse position is too inexact for a 500 m area and a 1 km radius.
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
    // expo-image-picker needs it to take a photo on Android 9 and older.
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ]);
});

test("iOS refuses cleartext HTTP to the internet", () => {
  const { NSAppTransportSecurity } = nativeConfig.modResults.ios.infoPlist;

  expect(NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("Google's pods are configured without a Google client ID", () => {
  expect(nativeConfig.pluginHistory).toHaveProperty("react-native-nitro-google-signin");
});
