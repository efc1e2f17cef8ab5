import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import Toast from "react-native-toast-message";
import { OcrTab } from "@/features/ConvertToolkit/components/OcrTab";
import { statEntry } from "@/files/read";
import { readFiles, seedFiles } from "../support/files";
import { lineOf } from "../support/pageLayouts";
import { standIn } from "../support/remoteStandIn";
import { renderScreen } from "../support/render";
import { textsOf } from "./support";

jest.mock("@/remote/remoteTools", () =>
  jest.requireActual("../support/remoteStandIn"),
);
jest.mock("@/workbench/runTask", () =>
  jest.requireActual("../support/workbenchStandIn"),
);
jest.mock("@/viewing/PdfView", () => ({ PdfView: () => null }));

jest.mock("@/text/result/components/text/PageCodes", () => ({
  PageCodes: () => null,
}));

// FlashList measures itself on frames that come after a test has ended.
jest.mock("@shopify/flash-list", () => ({
  FlashList: ({ data, renderItem, ListHeaderComponent }) => (
    <>
      {ListHeaderComponent}
      {renderItem({ item: data[0] })}
    </>
  ),
}));

const press = async (name) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
};

const openTab = async () => {
  await seedFiles({ "a.png": "a" });
  const entries = [await statEntry("/workspace/a.png")];
  renderScreen(() => (
    <OcrTab entries={entries} folder="/workspace" isBackground={false} />
  ));
};

test("shows the job while the server is slow, then the text", async () => {
  let answer;
  standIn.delay = new Promise((resolve) => (answer = resolve));
  await openTab();
  await screen.findByRole("button", { name: "Cancel" });
  answer();
  expect(await screen.findByText("Total due 12.50")).toBeTruthy();
});

test("offline, it says so and sends nothing until Retry", async () => {
  standIn.failure = "offline";
  await openTab();
  await screen.findByText("Needs connection");
  expect(standIn.calls).toEqual([]);
  standIn.failure = undefined;
  await press("Retry");
  await screen.findByText("Total due 12.50");
});

test("shows a server's failure with Retry", async () => {
  standIn.failure = "http500";
  await openTab();
  await screen.findByText(/The server failed/);
  standIn.failure = undefined;
  await press("Retry");
  await screen.findByText("Total due 12.50");
  expect(await readFiles()).toEqual({ "a.png": "a" });
});

test("says when a page has no text, and when the built-in engine read it", async () => {
  Object.assign(standIn, { text: "", engine: "tesseract" });
  await openTab();
  expect(
    await screen.findByText("No text was found on this page."),
  ).toBeTruthy();
  expect(screen.getByText(/built-in engine/)).toBeTruthy();
});

test("Next steps through doubtful words, keeping what was typed", async () => {
  standIn.text = "Tota1? due 12.5O?";
  await openTab();
  await press("2 words to check");
  fireEvent.changeText(await screen.findByDisplayValue("Tota1"), "Total");
  await press("Next");
  fireEvent.changeText(await screen.findByDisplayValue("12.5O"), "12.50");
  await press("Accept");
  await waitFor(async () =>
    expect(await textsOf("a.png")).toEqual(["Total due 12.50"]),
  );
  expect(screen.queryByRole("button", { name: /to check/ })).toBeNull();
});

test("Cancel throws away what was typed, and Undo takes back what was saved", async () => {
  const toasts = jest.spyOn(Toast, "show");
  await openTab();
  for (const button of ["Cancel", "Save"]) {
    expect(await textsOf("a.png")).not.toEqual([""]);
    fireEvent.press(await screen.findByText("Total due 12.50"));
    fireEvent.changeText(
      await screen.findByDisplayValue("Total due 12.50"),
      "",
    );
    await press(button);
  }
  await waitFor(async () => expect(await textsOf("a.png")).toEqual([""]));
  await act(toasts.mock.lastCall[0].props.button.run);
  expect(await textsOf("a.png")).toEqual(["Total due 12.50"]);
});

test("print that could not be read is counted, and can be typed in", async () => {
  standIn.layout = { unreadRegions: [lineOf("-", 0, 3).words[0].box] };
  await openTab();
  await press("1 word to check");
  fireEvent.changeText(await screen.findByDisplayValue(""), "CR");
  await press("Accept");
  await waitFor(async () =>
    expect(await textsOf("a.png")).toEqual(["Total due 12.50 CR"]),
  );
});
