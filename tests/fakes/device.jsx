import { Pressable, View } from "react-native";

export function createServices({ isOnline = true }) {
  const photo = { uri: "file:///photo.jpg", width: 1536, height: 2048 };
  return {
    apiUrl: "https://api.example.com",
    AdBanner: () => <View testID="ad-banner" />,
    // Choose a date with `fireEvent(screen.getByTestId("date-time-picker"), "confirm", date)`.
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    fileSharing: {
      downloadFile: jest.fn(async ({ name }) => `file:///${name}`),
      shareFile: jest.fn(),
      deleteDownloads: jest.fn(),
    },
    socialSignIn: {
      isProviderAvailable: () => true,
      requestIdentityToken: jest.fn(async () => ({ idToken: "id-token" })),
      ProviderButton: ({ label, onPress }) => (
        <Pressable role="button" aria-label={label} onPress={onPress} />
      ),
    },
    haptics: {
      signalSelection: jest.fn(),
      signalImpact: jest.fn(),
      signalSuccess: jest.fn(),
      signalError: jest.fn(),
    },
    localization: { getTimeZone: () => "Europe/London", getRegionCode: () => "GB" },
    network: {
      subscribeToNetwork(listener) {
        listener(isOnline);
        return () => {};
      },
    },
    photos: {
      requestCameraPermission: jest.fn(async () => true),
      takePhoto: jest.fn(async () => photo),
      choosePhoto: jest.fn(async () => photo),
      getPendingPhoto: jest.fn(async () => null),
      buildUploadPart: async ({ uri }) => uri,
    },
    screenReader: { isScreenReaderEnabled: jest.fn(async () => false), announceText: jest.fn() },
    system: {
      openSettings: jest.fn(),
      openUrl: jest.fn(),
      copyText: jest.fn(),
      shareText: jest.fn(),
      applyAppearance: jest.fn(),
      clearImageCache: jest.fn(),
    },
  };
}
