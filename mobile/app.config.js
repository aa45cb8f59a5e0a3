const { env } = process;

const APPLICATION_ID = env.APPLICATION_ID ?? "app.crispin";
const CAMERA_REASON = "Crispin uses the camera to photograph your food and read barcodes.";
// The iOS client ID reversed. Google's config plugin throws without one.
const GOOGLE_URL_SCHEME = (env.GOOGLE_IOS_CLIENT_ID || "unset.apps.googleusercontent.com")
  .split(".")
  .reverse()
  .join(".");

module.exports = {
  name: "Crispin",
  slug: "crispin",
  scheme: "crispin",
  version: "1.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#DCF2FB" },
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  extra: {
    hasAndroidMapsKey: Boolean(env.ANDROID_MAPS_API_KEY),
    googleWebClientId: env.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: env.GOOGLE_IOS_CLIENT_ID,
  },
  plugins: [
    "expo-apple-authentication",
    "expo-font",
    "expo-localization",
    [
      "expo-camera",
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: "Crispin reads the photo you choose, to list or offer the food in it.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Crispin uses your rough location once, to show food that neighbours are offering.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#06739B" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 200,
        backgroundColor: "#DCF2FB",
        dark: { image: "./assets/splash-icon.png", backgroundColor: "#11394B" },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: env.ANDROID_MAPS_API_KEY }],
    // Needed without Google sign-in too: it enables the modular headers that Google's pods require.
    ["react-native-nitro-google-signin", { iosUrlScheme: GOOGLE_URL_SCHEME }],
  ],
};
