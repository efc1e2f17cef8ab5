import {
  followLinkedApps,
  measureFootprint,
} from "@/features/AppCleanup/services/footprint";
import { linkedApps } from "@/storage/linkedApps";
import { seedFiles } from "../../support/files";

beforeEach(() =>
  seedFiles({ "Notes/a": "123", "Notes/.cache/b": "4567", "notes.log": "89" }),
);

test("counts hidden files, nothing twice, and nothing that is gone", async () => {
  const paths = ["Notes", "Notes/a", "notes.log", "gone"].map(
    (name) => `/workspace/${name}`,
  );
  expect(await measureFootprint(paths)).toEqual({
    bytes: 9,
    items: [
      { path: "/workspace/Notes", bytes: 7 },
      { path: "/workspace/notes.log", bytes: 2 },
    ],
  });
});

test("a source's top folder stands for what it holds", async () => {
  const { items } = await measureFootprint(["/workspace"]);
  expect(items.map(({ path }) => path).sort()).toEqual([
    "/workspace/Notes",
    "/workspace/notes.log",
  ]);
});

test("a drive that is away is an error, not an empty app", async () => {
  await expect(measureFootprint(["/external/Notes"])).rejects.toThrow(
    "not available",
  );
});

test("links follow moves and drop what is deleted", async () => {
  await linkedApps.save({
    name: "Notes",
    packageName: "",
    paths: ["/workspace/a/x", "/workspace/b"],
  });
  await followLinkedApps([
    { kind: "moved", from: "/workspace/a", to: "/workspace/z" },
    { kind: "removed", path: "/workspace/b" },
  ]);
  expect(linkedApps.all()[0].paths).toEqual(["/workspace/z/x"]);
});
