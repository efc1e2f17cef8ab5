import { builtInSizeTemplates } from "@/features/Images/services/builtInSizes";
import {
  sizeTemplateFormSchema,
  toFormValues,
} from "@/features/Images/services/sizeTemplateForm";

const accepts = (sizes) =>
  sizeTemplateFormSchema.safeParse({ name: "Mine", sizes }).success;
const size = (w, suffix = "") => ({ w, h: "100", suffix });

test.each([
  ["16", true],
  ["4096", true],
  ["15", false],
  ["4097", false],
  ["20.5", false],
  ["", false],
  ["wide", false],
])("a side of %j is accepted: %s", (side, isAccepted) => {
  expect(accepts([size(side)])).toBe(isAccepted);
});

test("a template holds at most 40 sizes", () => {
  expect(accepts(Array(40).fill(size("16")))).toBe(true);
  expect(accepts(Array(41).fill(size("16")))).toBe(false);
});

test("a suffix cannot lead out of the folder", () => {
  expect(accepts([size("16", "/../a")])).toBe(false);
});

test("every built-in template passes through the form unchanged", () => {
  for (const template of builtInSizeTemplates()) {
    expect(sizeTemplateFormSchema.parse(toFormValues(template)).sizes).toEqual(
      template.sizes,
    );
  }
});
