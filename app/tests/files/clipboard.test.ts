import { announce } from "@/files/changes";
import {
  clearClipboard,
  holdItems,
  readClipboard,
  useClipboard,
} from "@/files/clipboard";

const MINUTE_MS = 60_000;

beforeEach(() => {
  jest.useFakeTimers();
  holdItems("cut", ["/a/X/1", "/a/X/2"]);
});

afterEach(() => {
  clearClipboard();
  jest.useRealTimers();
});

test("clears after 30 minutes", () => {
  jest.advanceTimersByTime(30 * MINUTE_MS - 1);
  expect(useClipboard.getState()).toEqual({
    mode: "cut",
    paths: ["/a/X/1", "/a/X/2"],
    sourceDir: "/a/X",
  });
  jest.advanceTimersByTime(1);
  expect(useClipboard.getState().mode).toBe("none");
});

test("has expired after a sleep in which no timer ran", () => {
  jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
  expect(readClipboard().mode).toBe("none");
});

test("follows its items, and lets go of deleted ones", async () => {
  await announce([{ kind: "moved", from: "/a/X", to: "/a/Y" }]);
  await announce([
    { kind: "trashed", from: "/a/Y/1", to: "/a/.right-click-trash/s/1" },
  ]);
  expect(readClipboard()).toMatchObject({
    paths: ["/a/Y/2"],
    sourceDir: "/a/Y",
  });
  await announce([{ kind: "removed", path: "/a/Y" }]);
  expect(readClipboard().mode).toBe("none");
});
