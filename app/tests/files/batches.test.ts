import { toBatches } from "@/files/moves/batches";
import { journal } from "@/files/moves/journal";
import { renameAll } from "@/files/rename";
import { moveItems } from "@/files/transfer";
import { restart, runWithFault } from "./support/faults";
import { addDrive, VOLUME_KINDS } from "./support/volumes";

const sizesOf = (...steps: string[]) =>
  toBatches(
    steps.map((step) => {
      const [from, to] = step.split(">").map((path) => `/a/${path}`);
      return { from, to };
    }),
  ).map(({ length }) => length);

test.each([
  ["are apart", ["a>b", "c>d", "X/a>X/b"], [3]],
  ["take a freed place", ["a>b", "c>a"], [1, 1]],
  ["move what has just moved", ["a>b", "b>c"], [1, 1]],
  ["move a folder after its child", ["X/a>X/b", "X>Y"], [1, 1]],
  ["move a child after its folder", ["X>Y", "Y/a>b"], [1, 1]],
  ["end at names that a drive may take for one", ["a>Maße", "b>MASSE"], [1, 1]],
])("steps that %s", (_, steps, sizes) => {
  expect(sizesOf(...steps)).toEqual(sizes);
});

describe.each(VOLUME_KINDS)("%s", (kind) => {
  test.each(["kill", "glitch"] as const)(
    "a shift of 70 names ends finished or undone after a %s",
    async (fault) => {
      const numbered = (first: number) =>
        Object.fromEntries(
          Array.from({ length: 70 }, (_, at) => [`n${first + at}`, `<${at}>`]),
        );
      const renames = Object.keys(numbered(0)).map((name, at) => ({
        path: `/a/${name}`,
        name: `n${at + 1}`,
      }));
      for (const nthWrite of [30, 70, 120]) {
        const drive = addDrive(kind, "a", numbered(0), { isExfat: false });
        await runWithFault(fault, nthWrite, () => renameAll(renames));
        await restart({ a: kind });
        expect([numbered(0), numbered(1)]).toContainEqual(drive.dump());
        expect(await journal.ids()).toEqual([]);
      }
    },
  );

  test("a file that takes a place before the next start is kept, and the move undone", async () => {
    const files = { a: "<a>", b: "<b>" };
    const drive = addDrive(kind, "a", { ...files, "Y/": "" });
    const afterPlanAndMark = 2;
    await runWithFault("kill", afterPlanAndMark, () =>
      moveItems(["/a/a", "/a/b"], "/a/Y"),
    );
    drive.seed({ "Y/b": "another app's" });
    await restart({ a: kind });
    expect(drive.dump()).toEqual({ ...files, "Y/b": "another app's" });
  });
});
