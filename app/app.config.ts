import type { ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins";
import { version } from "./package.json";

const APP_ID = "app.rightclick.utility";
const icon = (name: string) => `./src/assets/icons/${name}.png`;
const permission = (name: string) => `android.permission.${name}`;

/** Why the app asks for each thing, as iOS shows it. */
const reasons = {
  en: {
    NSCameraUsageDescription:
      "Scan takes pictures of the pages that you want to read.",
    NSLocalNetworkUsageDescription:
      "Reading text and removing backgrounds use your own server on this network.",
    NSPhotoLibraryAddUsageDescription:
      "Save to Photos adds the images that you choose to your library.",
    NSPhotoLibraryUsageDescription:
      "Import Photos copies the pictures that you choose into a folder.",
  },
  es: {
    NSCameraUsageDescription:
      "Escanear fotografía las páginas que quieres leer.",
    NSLocalNetworkUsageDescription:
      "Para leer texto y quitar fondos se usa tu propio servidor en esta red.",
    NSPhotoLibraryAddUsageDescription:
      "Guardar en Fotos añade a tu fototeca las imágenes que elijas.",
    NSPhotoLibraryUsageDescription:
      "Importar fotos copia a una carpeta las imágenes que elijas.",
  },
};

const config: ExpoConfig = {
  name: "Right Click",
  slug: "mac-right-click-utility",
  version,
  scheme: "rightclick",
  icon: icon("icon"),
  userInterfaceStyle: "automatic",
  locales: { es: { ios: reasons.es } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      ...reasons.en,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: icon("adaptive"),
      monochromeImage: icon("adaptive"),
      backgroundColor: "#7c3aed",
    },
    permissions: [
      // App Cleanup offers the system's own uninstall.
      permission("REQUEST_DELETE_PACKAGES"),
      // Without it, Android 12 reports motion too seldom to tell a shake.
      permission("HIGH_SAMPLING_RATE_SENSORS"),
      // Open in Terminal hands a folder to Android Terminal Emulator.
      "jackpal.androidterm.permission.RUN_SCRIPT",
    ],
    // Libraries ask for these on behalf of features that the app does not use.
    blockedPermissions: [
      "ACCESS_WIFI_STATE",
      "ACTIVITY_RECOGNITION",
      "DOWNLOAD_WITHOUT_NOTIFICATION",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "SYSTEM_ALERT_WINDOW",
      "WAKE_LOCK",
    ].map(permission),
  },
  plugins: [
    "./plugins/withSharedTextFiles",
    "./plugins/withUserAuthorities",
    // Built with the iOS 27 SDK, an app without scenes ends at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    // Files and terminal apps on iOS see the workspace only with both.
    [
      "expo-file-system",
      { enableFileSharing: true, supportsOpeningDocumentsInPlace: true },
    ],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: Object.keys(reasons) }],
    ["expo-media-library", { granularPermissions: [] }],
    ["expo-secure-store", { faceIDPermission: false }],
    // A shake needs only the accelerometer, which iOS does not guard.
    ["expo-sensors", { motionPermission: false }],
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          activationRule: {
            supportsFileWithMaxCount: 100,
            supportsImageWithMaxCount: 100,
            supportsMovieWithMaxCount: 100,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ["*/*"],
          multipleShareMimeTypes: ["*/*"],
        },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: icon("splash"),
        imageWidth: 120,
        backgroundColor: "#f8fafc",
        dark: { backgroundColor: "#0f172a" },
      },
    ],
  ],
};

/** Android's own 6 MB would not hold the journal of a move of 20,000 files. */
export default withGradleProperties(config, (project) => {
  const key = "AsyncStorage_db_size_in_MB";
  project.modResults = [
    ...project.modResults.filter(
      (line) => !("key" in line && line.key === key),
    ),
    { type: "property", key, value: "200" },
  ];
  return project;
});
