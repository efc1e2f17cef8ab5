import AsyncStorage from "@react-native-async-storage/async-storage";
import "@/i18n/i18n";
import { loadStoredValues } from "@/storage/storedValue";
import { resetPhone } from "./drives/fakePhone";

jest.mock(
  "expo-file-system",
  () => jest.requireActual("./drives/fakePhone").expoFileSystem,
);
jest.mock(
  "react-native-blob-util",
  () => jest.requireActual("./drives/fakePhone").blobUtil,
);
jest.mock(
  "expo-image-manipulator",
  () => jest.requireActual("./drives/fakePhone").imageManipulator,
);
jest.mock("react-native-quick-base64", () => jest.requireActual("base64-js"));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("react-native-webview", () => ({ WebView: () => null }));
jest.mock("@/files/volumes/folderGrants", () => ({
  folderGrants: () => jest.requireActual("./drives/fakePhone").folderGrants,
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "expo-secure-store",
  () => jest.requireActual("./keyValueFakes").expoSecureStore,
);
jest.mock(
  "expo-sqlite",
  () => jest.requireActual("./keyValueFakes").expoSqlite,
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  };
});

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
  await loadStoredValues();
});
