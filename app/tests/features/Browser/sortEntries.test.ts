import { sortEntries } from "@/features/Browser/services/sortEntries";
import { entryOf } from "../../support/entries";

const entries = [
  entryOf("b10.txt", { size: 9, modifiedAt: "2024-01-01T00:00:00.000Z" }),
  entryOf("z.app/"),
  entryOf("B2.TXT", { size: 100, modifiedAt: "2025-01-01T00:00:00.000Z" }),
  entryOf("á.zip", { size: 20, modifiedAt: "2023-01-01T00:00:00.000Z" }),
];

test.each([
  ["name", false, "z.app á.zip B2.TXT b10.txt"],
  ["name", true, "z.app b10.txt B2.TXT á.zip"],
  ["size", false, "z.app b10.txt á.zip B2.TXT"],
  ["modified", true, "z.app B2.TXT b10.txt á.zip"],
  ["kind", false, "z.app B2.TXT b10.txt á.zip"],
])("by %s, descending %s", (sortBy, isDescending, expected) => {
  const names = sortEntries(entries, sortBy, isDescending).map(
    ({ name }) => name,
  );
  expect(names.join(" ")).toBe(expected);
});
