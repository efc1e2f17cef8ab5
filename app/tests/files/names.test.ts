import {
  compareNames,
  freeName,
  nameKey,
  nameProblem,
  splitName,
} from "@/files/names";

test.each([
  ["a.txt", "a", ".txt"],
  ["v1.2.tar.gz", "v1.2", ".tar.gz"],
  [".env", ".env", ""],
  [".notes.md", ".notes", ".md"],
  ["Makefile", "Makefile", ""],
  ["Dr. Who notes", "Dr. Who notes", ""],
])("splits %s", (name, stem, extension) => {
  expect(splitName(name)).toEqual({ stem, extension });
});

test("a free name counts up from -2, before a file's extension", () => {
  const taken = new Set(["A.txt", "a-2.TXT", "v1.0"].map(nameKey));
  expect(freeName("b.txt", taken)).toBe("b.txt");
  expect(freeName("a.txt", taken)).toBe("a-3.txt");
  expect(freeName("v1.0", taken, true)).toBe("v1.0-2");
});

test.each([
  [" ", "emptyName"],
  ["..", "invalidName"],
  ["a/b", "invalidName"],
  ["a\\b", "invalidName"],
  ["a\nb", "invalidName"],
  ["é".repeat(128), "longName"],
  ["what? 100%.txt", undefined],
])("the problem with %j is %s", (name, code) => {
  expect(nameProblem(name)?.code).toBe(code);
});

test("numbers in names sort as numbers", () => {
  expect(["p10", "P3", "p2"].sort(compareNames)).toEqual(["p2", "P3", "p10"]);
});
