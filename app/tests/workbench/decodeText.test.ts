import { TextDecoder } from "node:util";
import { decodeText } from "@/workbench/decodeText";

// It runs in a browser's worker, whose decoder knows more than Expo's.
Object.assign(globalThis, { TextDecoder });

const TEXT = "Año 日本";

test.each([
  ["UTF-8", Buffer.from(TEXT)],
  ["UTF-8 with a mark", Buffer.from(`\ufeff${TEXT}`)],
  ["UTF-16", Buffer.from(`\ufeff${TEXT}`, "utf16le")],
  ["big-endian UTF-16", Buffer.from(`\ufeff${TEXT}`, "utf16le").swap16()],
])("%s is read", (_, bytes) => {
  expect(decodeText(bytes)).toBe(TEXT);
});

test("a character cut in two is dropped only from a file that was cut", () => {
  const bytes = Buffer.from(TEXT).subarray(0, -1);
  expect(decodeText(bytes, { isCut: true })).toBe("Año 日");
  expect(() => decodeText(bytes)).toThrow();
});

test("bytes that only happen to be valid UTF-8 are refused", () => {
  expect(() => decodeText(Buffer.from("abc", "utf16le"))).toThrow("not text");
});
