import fc from "fast-check";
import { nameKey, nameProblem } from "@/files/names";
import { planExtraction } from "@/tools/archive/planExtraction";

const entry = (path, more = {}) => ({
  path,
  isDir: path.endsWith("/"),
  size: 1,
  isReadable: true,
  ...more,
});

const plan = (...paths) => {
  const { name, folders, files } = planExtraction(
    "in.zip",
    paths.map((path) => entry(path)),
  );
  return { name, folders, files: files.map(({ path }) => path) };
};

test("loose items go in a folder named for the archive", () => {
  expect(plan("a.txt", "Empty/")).toEqual({
    name: "in",
    folders: ["Empty"],
    files: ["a.txt"],
  });
  expect(plan("a.txt").name).toBe("in");
  expect(plan()).toEqual({ name: "in", folders: [], files: [] });
});

test("a Mac's archive of one folder becomes that folder, without the Finder's data", () => {
  expect(
    plan("Trip/", "Trip/cafe\u0301.txt", "Trip/Icon\r", "__MACOSX/Trip/._a"),
  ).toEqual({
    name: "Trip",
    folders: [],
    files: ["café.txt", "Icon_"],
  });
});

test("backslashes separate names, and an absolute path stays inside", () => {
  expect(plan("/", "/etc/a", "docs\\b", "./c", "old\\")).toEqual({
    name: "in",
    folders: ["etc", "docs", "old"],
    files: ["etc/a", "docs/b", "c"],
  });
});

test("a name of only spaces gets a mark", () => {
  expect(plan("a", " /b").files).toEqual(["a", "_/b"]);
});

test("names that a drive could not tell apart are all kept", () => {
  expect(plan("a.txt", "A.txt", "lib", "Lib/x").files).toEqual([
    "a.txt",
    "A-2.txt",
    "lib-2",
    "Lib/x",
  ]);
});

test.each(["../a", "x/../../a", "..\\a"])("refuses %s", (path) => {
  expect(() => plan("fine.txt", path)).toThrow("points outside");
});

test("refuses an archive past its limits, or packed in an unknown way", () => {
  const planning = (entries) => () => planExtraction("in.zip", entries);
  const half = entry("a", { size: 5e9 });
  expect(planning([half, half])).not.toThrow();
  expect(planning([half, half, entry("b")])).toThrow("10 GB");
  expect(planning(Array(100_001).fill(entry("a")))).toThrow("100,000 items");
  expect(planning([entry("a", { isReadable: false })])).toThrow("Deflate");
});

test("every file gets a valid place of its own", () => {
  const path = fc
    .array(fc.constantFrom("a", "A", "a-2", "é", "e\u0301", ".", ""), {
      maxLength: 3,
    })
    .map((names) => [...names, "a"].slice(0, 3).join("/"));
  const property = fc.property(fc.array(path), (paths) => {
    const { folders, files } = plan(...paths);
    const places = [...new Set(folders.map(nameKey)), ...files.map(nameKey)];
    expect(new Set(places).size).toBe(places.length);
    expect(files).toHaveLength(
      paths.filter((at) => /[^./]/.test(at) && !at.endsWith("/")).length,
    );
    for (const name of places.flatMap((at) => at.split("/")))
      expect(nameProblem(name)).toBeNull();
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
