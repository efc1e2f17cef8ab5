import fc from "fast-check";
import sortBy from "lodash/sortBy";
import { z } from "zod";
import { defineCollection, mergeSnapshots } from "@/storage/collection";

const notes = defineCollection({
  name: "notes",
  schema: z.object({ text: z.string() }),
  defaults: [{ id: "first", text: "Welcome" }],
});

const texts = () => notes.all().map(({ text }) => text);

test("an edited record keeps its place", async () => {
  await notes.save({ text: "Second" });
  await notes.save({ id: "first", text: "Edited" });
  expect(texts()).toEqual(["Edited", "Second"]);
});

test("a deletion outlasts an older copy from another device, but not an Undo", async () => {
  const theirs = notes.snapshot();
  await notes.remove("first");
  await notes.merge(theirs);
  expect(texts()).toEqual([]);

  await notes.save(theirs.records[0]);
  expect(notes.snapshot()).toMatchObject({
    records: [{ id: "first" }],
    tombstones: [],
  });
});

test("an edit wins over a record from a clock that runs ahead", async () => {
  const ahead = {
    records: [
      { id: "first", text: "Ahead", updatedAt: "2999-01-01T00:00:00.000Z" },
    ],
    tombstones: [],
  };
  await notes.merge(ahead);
  await notes.save({ id: "first", text: "Mine" });
  await notes.merge(ahead);
  expect(texts()).toEqual(["Mine"]);
});

test("two devices reach the same records, whichever merges", () => {
  const stamp = fc.record({
    id: fc.constantFrom("a", "b", "c"),
    updatedAt: fc.nat(2).map((ms) => new Date(ms).toISOString()),
    text: fc.constantFrom("x", "y", undefined),
  });
  const snapshot = fc
    .uniqueArray(stamp, { selector: ({ id }) => id })
    .map((stamps) => ({
      records: stamps.filter(({ text }) => text),
      tombstones: stamps.filter(({ text }) => !text),
    }));
  const merged = (ours, theirs) =>
    sortBy(mergeSnapshots(ours, theirs).records, "id");

  fc.assert(
    fc.property(snapshot, snapshot, (one, other) => {
      expect(merged(one, other)).toEqual(merged(other, one));
    }),
    { seed: 1 },
  );
});
