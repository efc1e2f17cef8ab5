import fc from "fast-check";
import { formatJson } from "../src/tasks/formatJson";

// Decoding needs a browser, and has journeys of its own.
jest.mock("../src/decodeText", () => ({
  decodeText: (bytes) => new TextDecoder().decode(bytes),
}));

const format = async (content) => {
  const bytes = Buffer.from(content);
  const read = async (offset, length) =>
    bytes.subarray(offset, offset + length);
  const chunks = [];
  await formatJson({
    source: { name: "in.json", size: bytes.length, read },
    write: async (chunk) => void chunks.push(chunk),
  });
  return Buffer.concat(chunks).toString();
};

test("numbers, escapes, repeated keys and key order stay as written", async () => {
  expect(
    await format(
      '{"b":12345678901234567890,"2":1.10,"1":[1E+2,-0],"b":"\\u00e9 {,}"}',
    ),
  ).toBe(
    '{\n  "b": 12345678901234567890,\n  "2": 1.10,\n  "1": [\n    1E+2,\n    -0\n  ],\n  "b": "\\u00e9 {,}"\n}\n',
  );
});

test("takes a byte order mark, comments and a trailing comma", async () => {
  expect(await format('\ufeff{/* why */"a":1,}')).toMatch(
    /^\{.*\/\* why \*\/.*"a": 1,\n\}\n$/s,
  );
});

test("names the place of a mistake", async () => {
  await expect(format('{\n  "a": tru\n}')).rejects.toMatchObject({
    code: "notJson",
    details: { line: 2, column: 8 },
  });
  await expect(format("")).rejects.toMatchObject({ code: "notJson" });
});
test("lays out any value as JSON.stringify does", async () => {
  const property = fc.asyncProperty(fc.jsonValue(), async (value) => {
    expect(await format(JSON.stringify(value))).toBe(
      `${JSON.stringify(value, null, 2)}\n`,
    );
  });
  await fc.assert(property, { seed: 7, numRuns: 300 });
});
