import { startActivityAsync } from "expo-intent-launcher";
import { Linking, PermissionsAndroid, Platform } from "react-native";
import { changeSettings } from "@/storage/settings";
import { openTerminal } from "@/tools/terminal/openTerminal";

jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("@/files/sources", () => ({
  displayPath: (path) => path,
  systemPathOf: (path) => `/storage${path}`,
}));

afterEach(() => jest.restoreAllMocks());

test("the default terminal opens without a question", async () => {
  await changeSettings({ defaultTerminal: "aShell" });
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openTerminal("/card/Code");
  expect(openURL).toHaveBeenCalledWith(
    "ashell:cd%20'%2Fstorage%2Fcard%2FCode'",
  );
});

test("says so when the terminal is not installed", async () => {
  await changeSettings({ defaultTerminal: "aShell" });
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No handler"));
  await expect(openTerminal("/card/Code")).rejects.toThrow(
    "a-Shell did not open",
  );
});

test("Terminal Emulator is sent the command by intent", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const request = jest
    .spyOn(PermissionsAndroid, "request")
    .mockResolvedValue("granted");
  await changeSettings({ defaultTerminal: "androidTerminal" });

  await openTerminal("/card/Code");

  expect(request).toHaveBeenCalledWith(
    "jackpal.androidterm.permission.RUN_SCRIPT",
  );
  expect(startActivityAsync).toHaveBeenCalledWith(
    "jackpal.androidterm.RUN_SCRIPT",
    {
      packageName: "jackpal.androidterm",
      className: "jackpal.androidterm.RunScript",
      extra: {
        "jackpal.androidterm.iInitialCommand": "cd '/storage/card/Code'",
      },
    },
  );
});
