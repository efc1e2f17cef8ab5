import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { Platform } from "react-native";
import { setLocked } from "@/files/marks";
import { journal } from "@/files/moves/journal";
import { replaceFile, saveFile } from "@/files/output";
import { listTree } from "@/files/read";
import { renameAll, setHidden } from "@/files/rename";
import { copyItems, moveItems } from "@/files/transfer";
import { listTrash, restoreItems, trashItems } from "@/files/trash";
import { undoChanges } from "@/files/undo";
import { loadStoredValues } from "@/storage/storedValue";
import { FAULTS, restart, runWithFault } from "./support/faults";
import { addDrive, VOLUME_KINDS } from "./support/volumes";

// Drive "a" tells the two forms of an accent apart, which no path on iOS can.
jest.replaceProperty(Platform, "OS", "android");

const ROOTS = ["/a", "/b"];
const NAMES = ["a", "A", "X", "x", ".a", "a-2", "\u00e9", "e\u0301", "a:b"];

/** No content starts another, so a partial copy never passes for a whole one. */
const filesOn = (drive: string) =>
  Object.fromEntries(
    ["a", "\u00e9", "X/a", "X/.h", "X/X/a", "Y/A"].map((path) => [
      path,
      `<${drive}/${path}>`,
    ]),
  );

const operations = {
  move: ({ items, folder, task }) => moveItems(items, folder, task),
  copy: ({ items, folder, task }) => copyItems(items, folder, task),
  rename: ({ items, names, task }) =>
    renameAll(
      [...new Set(items)].map((path, at) => ({ path, name: names[at] })),
      task,
    ),
  hide: ({ items, task }) => setHidden([...new Set(items)], true, task),
  trash: ({ items, task }) => trashItems(items, task),
  restore: async ({ task }) => restoreItems(await listTrash(ROOTS), task),
  undo: ({ lastChanges, task }) => undoChanges(lastChanges, task),
  save: async ({ folder, names, task }) =>
    void (await saveFile(folder, names[0], "<saved>", task)),
  overwrite: ({ items, task }) => replaceFile(items[0], "<saved>", task),
  lock: ({ items }) => setLocked(items.slice(0, 1), true),
};

const anyStep = fc.record({
  operation: fc.constantFrom(...Object.keys(operations)),
  picks: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
  folderPick: fc.nat(),
  names: fc.array(fc.constantFrom(...NAMES), { minLength: 3, maxLength: 3 }),
  resolution: fc.constantFrom("replace", "keepBoth", "skip"),
  fault: fc.constantFrom(...FAULTS),
  nthWrite: fc.nat(40),
});

const anyKind = fc.constantFrom(...VOLUME_KINDS);

const chooseTargets = async ({ picks, folderPick }) => {
  const entries = (
    await Promise.all(ROOTS.map((root) => listTree(root)))
  ).flat();
  const folders = [
    ...ROOTS,
    ...entries.filter(({ isDir }) => isDir).map(({ path }) => path),
  ];
  return {
    items: picks.map((pick) => entries[pick % entries.length]?.path ?? "/a/a"),
    folder: folders[folderPick % folders.length],
  };
};

test("random operations with injected faults never lose content", async () => {
  const property = fc.asyncProperty(
    fc.record({ a: anyKind, b: anyKind }),
    fc.array(anyStep, { minLength: 4, maxLength: 12 }),
    async (kinds, steps) => {
      await AsyncStorage.clear();
      await loadStoredValues();
      const drives = [
        addDrive(kinds.a, "a", filesOn("a"), { isExfat: false }),
        addDrive(kinds.b, "b", filesOn("b")),
      ];
      const onDrives = () =>
        drives.flatMap((drive) => Object.entries(drive.dump()));
      const originals = onDrives().map(([, content]) => content);
      const expectAllWhole = () =>
        expect(onDrives().map(([, content]) => content)).toEqual(
          expect.arrayContaining(originals),
        );
      let lastChanges = [];

      for (const { operation, resolution, fault, nthWrite, ...step } of steps) {
        const targets = await chooseTargets(step);
        await runWithFault(fault, nthWrite, async ({ signal }) => {
          const task = { signal, onConflict: async () => resolution };
          const given = { ...step, ...targets, lastChanges, task };
          lastChanges = (await operations[operation](given)) ?? [];
        });
        expectAllWhole();

        await restart(kinds);
        expectAllWhole();
        expect(await journal.ids()).toEqual([]);
        for (const [path, content] of onDrives()) {
          if (path.endsWith("/") || path.endsWith(".json")) continue;
          expect([...originals, "<saved>"]).toContain(content);
          expect(path).not.toMatch(/^\.right-click-(?!trash)|renaming-/);
        }
      }
    },
  );
  await fc.assert(property, {
    seed: 20260105,
    numRuns: Number(process.env.RUNS ?? 150),
  });
});
