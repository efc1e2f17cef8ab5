import { completeName } from "@/features/Templates/services/fileName";

const markdown = { extension: "md" };

test.each([
  ["notes ", markdown, "notes.md"],
  ["notes.txt", markdown, "notes.txt"],
  [".env", markdown, ".env"],
  ["Makefile", undefined, "Makefile"],
])("“%s” from the template %j is saved as %s", (typed, template, name) => {
  expect(completeName(typed, template)).toBe(name);
});
