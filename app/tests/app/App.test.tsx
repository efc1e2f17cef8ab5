import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { t } from "i18next";
import { Dimensions } from "react-native";
import { App } from "@/app/App";
import { screensByName } from "@/app/screens";
import { queryClient } from "@/common/queryClient";
import { closeSheet } from "@/common/sheet/sheetStore";
import { statEntry } from "@/files/read";
import { navigate, navigationRef } from "@/navigation/navigate";
import { useScriptRuns } from "@/tools/scripts/startScript";
import { seedFiles } from "../support/files";

/* The whole app on a phone's own modules. jest.config.js runs it as iOS and as Android. */

jest.mock("@/remote/remoteTools", () =>
  jest.requireActual("../support/remoteStandIn"),
);
jest.mock("@/workbench/host/chunkAssets", () => ({
  chunkAsset: () => ({ downloadAsync: () => new Promise(() => {}) }),
}));
jest.mock("@/workbench/runTask", () => {
  const picture = { uri: "data:,", width: 1000, height: 1400 };
  const results = {
    inspectImage: {
      ...picture,
      readPixel: async () => ({ r: 1, g: 2, b: 3, a: 1 }),
      showRegion: async () => picture.uri,
    },
    openPagedFile: { pageCount: 1, show: async () => picture },
    previewImage: picture,
    readPlainText: "Some text",
  };
  const run = async (name) => results[name] ?? new Promise(() => {});
  return { runTask: run, openTask: run, openChangingTask: run };
});
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-sensors", () => ({}));
jest.mock("expo-sharing", () => ({ getSharedPayloads: () => [] }));
jest.mock("react-native-pdf", () => "Pdf");

const ROOM = { x: 0, y: 0, width: 400, height: 600 };
const TEXT_HOLDERS = ["Text", "TextInput"];

/** What a phone ends the app for. */
const looseTexts = (node) =>
  (node.children ?? []).flatMap((child) => {
    if (typeof child !== "string") return looseTexts(child);
    return TEXT_HOLDERS.includes(node.type) ? [] : [child];
  });

/** Lets reads and animations end, and gives each view its size, which many wait for. */
const settle = async () => {
  for (let round = 0; round < 2; round++) {
    await act(() => jest.advanceTimersByTimeAsync(300));
    const waiting = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === "View" && props.onLayout,
    );
    await act(async () =>
      waiting.forEach(({ props }) =>
        props.onLayout({ nativeEvent: { layout: ROOM }, persist: () => {} }),
      ),
    );
  }
};

const expectSound = () => {
  expect(console.error.mock.calls).toEqual([]);
  expect(screen.queryByText("Something went wrong")).toBeNull();
  expect(looseTexts({ children: [screen.toJSON()].flat() })).toEqual([]);
};

const paramsOn = async (name) => {
  const entry = await statEntry(`/workspace/${name}`);
  const selection = {
    entries: [entry],
    folder: "/workspace",
    isBackground: false,
  };
  useScriptRuns.setState({ run: { log: "", exitCode: 0 } });
  return { ...selection, entry, name, jobId: "run", tab: "ocr" };
};

beforeAll(() => {
  // Hermes has no more of Intl than this, and no `toSorted`.
  const { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat } = Intl;
  global.Intl = { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat };
  delete Array.prototype.toSorted;
});

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, "error").mockClear();
  // Reanimated warns that it finds no native scroll view.
  jest.spyOn(console, "warn").mockImplementation();
  await seedFiles({ "a.png": "a", "b.pdf": "%PDF-", "c.txt": "c", "D/": "" });
  render(<App />);
  await settle();
});

afterEach(() => {
  act(closeSheet);
  queryClient.clear();
});

test("the Browser lists the workspace, and opens the menu", async () => {
  fireEvent.press(screen.getByRole("button", { name: /Actions for c\.txt/ }), {
    nativeEvent: {},
  });
  await settle();
  expect(screen.getByRole("menuitem", { name: "Cut" })).toBeOnTheScreen();
  expectSound();
});

/** What shows only once a screen has loaded. */
const CONTENT = {
  AppCleanup: "No linked apps",
  Background: "Gradient",
  BatchRename: "No name changes yet",
  Browser: "c.txt",
  ColourPicker: "#010203",
  ConvertToolkit: "Total due 12.50",
  Crop: "16:9",
  EncryptedZip: "Use at least 8 characters",
  FavouriteApp: /The link that opens the app/,
  Favourites: "No favourites yet",
  FolderIcon: "Heart",
  IconSet: /This one is 1000 × 1400 px/,
  ImageConvert: "JPEG",
  LinkedApp: "Add Folder",
  MenuEditor: "Copy Path",
  NewFile: "Empty file",
  Preview: /^1 B/,
  Privacy: "Encrypted ZIP",
  Resize: "Favicons",
  Scan: "Take Photo",
  ScriptEditor: "Confirm before running",
  ScriptLog: "Exit code 0",
  Scripts: "Sort by Extension",
  Server: "Test Connection",
  Settings: "Fallback trigger",
  SizeTemplate: "Add Size",
  TemplateEditor: "Such as .md or .html",
  Templates: "No templates yet",
  Trash: "The trash is empty",
};

test.each([
  ...Object.keys(screensByName).map((name) => [
    name,
    "a.png",
    CONTENT[name],
    {},
  ]),
  ["Preview", "b.pdf", /^5 B/, {}],
  ["Preview", "c.txt", "Some text", {}],
  ["ConvertToolkit", "b.pdf", "Add Files", { tab: "merge" }],
  ["ConvertToolkit", "b.pdf", "No Office file yet", { tab: "office" }],
])("%s, on %s, shows %s", async (name, file, content, more) => {
  const params = { ...(await paramsOn(file)), ...more };
  act(() => navigate(name, params));
  await settle();
  expect(navigationRef.getCurrentRoute().name).toBe(name);
  expect(screen.getByText(content)).toBeOnTheScreen();
  expect(screen.queryByLabelText(t("common.loading"))).toBeNull();
  expectSound();
});

test("a tablet shows the page that was read beside its text", async () => {
  const window = { ...Dimensions.get("window"), width: 1024 };
  act(() => Dimensions.set({ window }));
  const params = await paramsOn("a.png");
  act(() => navigate("ConvertToolkit", params));
  await settle();
  await settle();
  expect(screen.getByRole("img", { name: "Page 1" })).toBeOnTheScreen();
  expect(screen.getByText("Total due 12.50")).toBeOnTheScreen();
  expectSound();
});
