import { setLocked } from "@/files/marks";
import {
  deleteForever,
  listTrash,
  restoreItems,
  trashItems,
} from "@/files/trash";
import { readFiles, seedFiles } from "../support/files";

const trash = () => listTrash(["/workspace"]);

test("a folder and what was deleted from it earlier come back as one", async () => {
  const files = {
    "X/a.txt": "a",
    "X/b.txt": "b",
    "X/Y/c.txt": "c",
    "X/Y/d.txt": "d",
  };
  await seedFiles(files);
  for (const path of ["X/Y/c.txt", "X/a.txt", "X/Y", "X"])
    await trashItems([`/workspace/${path}`]);
  await restoreItems(await trash());
  expect(await readFiles()).toEqual(files);
});

test("an item that a lock refuses makes no folder, and stops no other", async () => {
  await seedFiles({
    "L/Sub/a.txt": "a",
    "L/kept.txt": "k",
    "M/Sub/b.txt": "b",
  });
  await trashItems(["/workspace/L/Sub/a.txt", "/workspace/M/Sub/b.txt"]);
  await deleteForever(["/workspace/L/Sub"]);
  await setLocked(["/workspace/L"], true);

  const onSkip = jest.fn();
  await restoreItems(await trash(), { onSkip });
  expect(await readFiles()).toEqual({ "L/kept.txt": "k", "M/Sub/b.txt": "b" });
  expect(onSkip.mock.calls).toMatchObject([
    [{ name: "a.txt" }, { code: "locked" }],
  ]);
  await expect(restoreItems(await trash())).rejects.toThrow("“L”");
});
