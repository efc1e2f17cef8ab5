import { decodeText } from "../src/decodeText";

const TEXT = "Año 日本";

test.each([
  ["UTF-8", Buffer.from(TEXT)],
  ["UTF-8 with a mark", Buffer.from(`\ufeff${TEXT}`)],
  ["UTF-16", Buffer.from(`\ufeff${TEXT}`, "utf16le")],
  ["big-endian UTF-16", Buffer.from(`\ufeff${TEXT}`, "utf16le").swap16()],
])("%s is read", (_, bytes) => {
  expect(decodeText(bytes)).toBe(TEXT);
});

test.each([
  ["Windows-1252", "4d61f1616e6120656e20656c20636166e9", "Mañana en el café"],
  ["Shift JIS", "93fa967b8cea82cc95b68f9182c582b78142", "日本語の文書です。"],
  ["nothing", "", ""],
])("%s is read", (_, hex, text) => {
  expect(decodeText(Buffer.from(hex, "hex"))).toBe(text);
});

test.each(["Muñoz", "£12.50", "São João", "Søren Ærø", "Hélène"])(
  "a short Windows-1252 file with %s is not taken for another code page",
  (name) => {
    const text = `id,name\r\n1,${name}\r\n`;
    expect(decodeText(Buffer.from(text, "latin1"))).toBe(text);
  },
);

test("a log with a terminal's colours is text", () => {
  const text = "\x1b[1mA\x1b[0m\n\x1b[32mok\x1b[0m\n";
  expect(decodeText(Buffer.from(text))).toBe(text);
});

test("an accent far into a long file still decides its encoding", () => {
  const text = `${"plain line\r\n".repeat(30_000)}la canción del año`;
  expect(decodeText(Buffer.from(text, "latin1"))).toBe(text);
});

test("a character cut in two is dropped from a file that was cut", () => {
  const bytes = Buffer.from(TEXT).subarray(0, -1);
  expect(decodeText(bytes, { isCut: true })).toBe("Año 日");
});

test("other bytes are refused", () => {
  const bytes = Uint8Array.from({ length: 512 }, (_, at) => at * 7);
  expect(decodeText(bytes)).toBeNull();
});
