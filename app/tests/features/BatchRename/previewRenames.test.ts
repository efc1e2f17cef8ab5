import fc from "fast-check";
import { previewRenames } from "@/features/BatchRename/services/previewRenames";
import {
  initialFields,
  readFields,
} from "@/features/BatchRename/services/renameModes";
import { listFolder } from "@/files/read";
import { renameAll } from "@/files/rename";
import { readFiles, seedFiles } from "../../support/files";

/** Late evening in local time, which is another day in UTC in much of the world. */
const modifiedAt = new Date(2024, 2, 9, 23, 45).toISOString();

const entry = (name, more = {}) => ({
  path: `/workspace/${name}`,
  name,
  isDir: false,
  hidden: name.startsWith("."),
  locked: false,
  modifiedAt,
  ...more,
});

const preview = (mode, fields, entries, siblings = []) =>
  previewRenames(
    {
      entries: entries.map((item) => (item.name ? item : entry(item))),
      siblingPaths: siblings.map((name) => `/workspace/${name}`),
    },
    readFields(mode, { ...initialFields, ...fields }).renamer,
  );

const problemsOf = (rows) => rows.map(({ problem }) => problem);
const CONFLICT = "Another item has this name";

test.each([
  ["replace", { find: "t", replacement: "$&" }, "tot.txt", "$&o$&.txt"],
  ["replace", { find: "é", replacement: "e" }, "cafe\u0301.txt", "cafe.txt"],
  ["replace", { find: "", replacement: "x" }, "ab.txt", "ab.txt"],
  ["addText", { text: "-old" }, "site.tar.gz", "site-old.tar.gz"],
  ["addText", { text: "my", position: "before" }, ".env", ".myenv"],
  ["numbering", { start: "7", pad: "2" }, "a.txt", "a_07.txt"],
  ["changeCase", { letterCase: "upper" }, "año.txt", "AÑO.txt"],
  ["changeCase", { letterCase: "lower" }, "IMG.JPG", "img.JPG"],
  ["changeCase", { letterCase: "title" }, "él's BIG_day.md", "Él's Big_Day.md"],
  ["addDate", {}, "a.txt", "a_2024-03-09.txt"],
  ["addDate", { position: "before" }, "a.txt", "2024-03-09_a.txt"],
  ["extract", { from: "2", to: "3" }, "abcde.txt", "ade.txt"],
  ["extract", { from: "1", to: "2" }, "👩‍💻e\u0301x.txt", "x.txt"],
  ["extract", { from: "3", to: "99" }, "abcde.txt", "ab.txt"],
  ["sanitize", {}, 'a b\\:*?"<>|c.t?t', "a_b________c.t_t"],
  ["changeExtension", { extension: "md" }, "a.b.txt", "a.b.md"],
  ["changeExtension", { extension: ".md" }, "README", "README.md"],
  ["changeExtension", { extension: "." }, "a.txt", "a"],
  ["changeExtension", { extension: "" }, "a.txt", "a.txt"],
  ["format", {}, "a.txt", "a_001.txt"],
  ["format", { pattern: "{date} {name}" }, "{n}.txt", "2024-03-09 {n}.txt"],
])("%s %j turns %s into %s", (mode, fields, name, expected) => {
  expect(preview(mode, fields, [name])).toMatchObject([
    { name: expected, problem: null },
  ]);
});

test("numbers count by the step, and a folder's dot starts no extension", () => {
  const rows = preview("numbering", { start: "0", step: "5", pad: "0" }, [
    "a.txt",
    entry("v1.2", { isDir: true }),
  ]);
  expect(rows.map(({ name }) => name)).toEqual(["a_0.txt", "v1.2_5"]);
});

test.each([
  ["numbering", { start: "1.5" }, "start"],
  ["numbering", { step: "0" }, "step"],
  ["format", { pad: "" }, "pad"],
  ["extract", { from: "4", to: "2" }, "to"],
])("%s refuses %j", (mode, fields, field) => {
  const { errors } = readFields(mode, { ...initialFields, ...fields });
  expect(preview(mode, fields, ["abcd"])[0].name).toBe("abcd");
  expect(Object.keys(errors)).toEqual([field]);
});

test("both rows of a conflict are marked, even where only one changes", () => {
  const rows = preview("replace", { find: "b", replacement: "A" }, [
    "a.txt",
    "b.txt",
    "c.txt",
  ]);
  expect(problemsOf(rows)).toEqual([CONFLICT, CONFLICT, null]);
});

test("unselected and hidden siblings conflict, but other folders do not", () => {
  const elsewhere = entry("a.txt", { path: "/workspace/X/a.txt" });
  const rows = preview(
    "addText",
    { text: "2" },
    ["a.txt", ".b", elsewhere],
    ["A2.TXT", ".b2"],
  );
  expect(problemsOf(rows)).toEqual([CONFLICT, CONFLICT, null]);
});

test("names may swap", () => {
  const rows = preview("format", { pattern: "{n}", pad: "0" }, [
    "2.txt",
    "1.txt",
  ]);
  expect(rows).toMatchObject([
    { name: "1.txt", problem: null },
    { name: "2.txt", problem: null },
  ]);
});

test("says why a name cannot be applied", () => {
  const problemOf = (...call) => preview(...call)[0].problem;
  expect(problemOf("extract", { to: "9" }, ["a.txt"])).toBe("Enter a name");
  expect(problemOf("addText", { text: "/" }, ["a"])).toMatch(/slashes/);
  expect(problemOf("addText", { text: "é".repeat(128) }, ["a"])).toMatch(
    /long/,
  );
  expect(problemOf("numbering", {}, [entry("a", { locked: true })])).toBe(
    "File is locked",
  );
  expect(problemOf("addDate", {}, [entry("a", { modifiedAt: null })])).toMatch(
    /no modified date/,
  );
});

test("a preview is free of problems exactly when the rename succeeds", async () => {
  const name = fc.stringMatching(/^\.?[abA12]{1,2}(\.t)?$/);
  const folder = fc.uniqueArray(name, {
    minLength: 1,
    maxLength: 6,
    selector: (text) => text.toLowerCase(),
  });
  const rule = fc.constantFrom(
    ["format", { pattern: "{n}", pad: "0" }],
    ["replace", { find: "a", replacement: "b" }],
    ["changeCase", { letterCase: "upper" }],
    ["changeExtension", { extension: "t" }],
  );
  let run = 0;

  const property = fc.asyncProperty(
    folder,
    fc.nat(5),
    rule,
    async (names, count, [mode, fields]) => {
      const at = `run${run++}`;
      await seedFiles(
        Object.fromEntries(names.map((old) => [`${at}/${old}`, old])),
      );
      const listed = await listFolder(`/workspace/${at}`);
      const rows = previewRenames(
        {
          entries: listed.slice(0, count + 1),
          siblingPaths: listed.slice(count + 1).map(({ path }) => path),
        },
        readFields(mode, { ...initialFields, ...fields }).renamer,
      );

      const isApplied = await renameAll(rows).then(
        () => true,
        () => false,
      );

      expect(isApplied).toBe(rows.every(({ problem }) => !problem));
      const files = await readFiles();
      for (const row of rows) {
        expect(files[`${at}/${isApplied ? row.name : row.oldName}`]).toBe(
          row.oldName,
        );
      }
    },
  );
  await fc.assert(property, { seed: 7 });
});
