import dayjs from "dayjs";
import { t } from "i18next";
import toArray from "lodash/toArray";
import * as z from "zod";

/** The part of an item that a mode may change, and what it may draw on. */
export interface NameParts {
  stem: string;
  /** With its dot. Empty for a folder. */
  extension: string;
  isDir: boolean;
  modifiedAt: string | null;
  /** Its place in the selection, from 0. */
  index: number;
}

/** Gives the parts that change, or null if it needs a date and has none. */
export type Renamer = (
  parts: NameParts,
) => Partial<Pick<NameParts, "stem" | "extension">> | null;

/** Every mode's fields, as they are typed. */
export const initialFields = {
  find: "",
  replacement: "",
  text: "",
  position: "after",
  start: "1",
  step: "1",
  pad: "3",
  letterCase: "lower",
  from: "1",
  to: "1",
  extension: "",
  pattern: "{name}_{n}",
};

export type RenameFields = typeof initialFields;
export type FieldName = keyof RenameFields;

const UNSAFE_CHARACTER = /[/\\:*?"<>|\s]/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;
const PLACEHOLDER = /\{(name|n|date)\}/g;

const wholeNumber = (min: number, max: number) =>
  z
    .string()
    .trim()
    .refine((typed) => /^\d+$/.test(typed) && +typed >= min && +typed <= max, {
      error: () => t("batchRename.wholeNumber", { min, max }),
    })
    .transform(Number);

/** macOS stores accents apart from their letters; keyboards type them joined. */
const text = z.string().normalize("NFC");
const position = z.enum(["before", "after"]);
const counter = z.object({
  start: wholeNumber(0, 999_999_999),
  step: wholeNumber(1, 1_000_000),
  pad: wholeNumber(0, 12),
});
const range = z
  .object({ from: wholeNumber(1, 255), to: wholeNumber(1, 255) })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: () => t("batchRename.backwardRange"),
  });

const numberAt = (index: number, options: z.infer<typeof counter>) =>
  String(options.start + index * options.step).padStart(options.pad, "0");

const localDate = (time: string | null) =>
  time && dayjs(time).format("YYYY-MM-DD");

const attach = (stem: string, added: string, at: z.infer<typeof position>) =>
  at === "before" ? [added, stem] : [stem, added];

const capitalise = (word: string) => {
  const [first, ...rest] = word;
  return first.toUpperCase() + rest.join("").toLowerCase();
};

const recase = {
  lower: (stem: string) => stem.toLowerCase(),
  upper: (stem: string) => stem.toUpperCase(),
  title: (stem: string) => stem.replace(WORD, capitalise),
};

const defineMode = <Schema extends z.ZodObject>(
  schema: Schema,
  rename: (options: z.output<Schema>, parts: NameParts) => ReturnType<Renamer>,
) => ({
  fields: Object.keys(schema.shape) as FieldName[],
  schema: schema.transform(
    (options): Renamer =>
      (parts) =>
        rename(options, parts),
  ),
});

export const renameModes = {
  replace: defineMode(
    z.object({ find: text, replacement: text }),
    ({ find, replacement }, { stem }) => {
      const pieces = stem.normalize("NFC").split(find);
      return find && pieces.length > 1
        ? { stem: pieces.join(replacement) }
        : {};
    },
  ),
  addText: defineMode(z.object({ text, position }), (options, { stem }) => ({
    stem: attach(stem, options.text, options.position).join(""),
  })),
  numbering: defineMode(counter, (options, { stem, index }) => ({
    stem: `${stem}_${numberAt(index, options)}`,
  })),
  changeCase: defineMode(
    z.object({ letterCase: z.enum(["lower", "upper", "title"]) }),
    ({ letterCase }, { stem }) => ({ stem: recase[letterCase](stem) }),
  ),
  addDate: defineMode(z.object({ position }), (options, parts) => {
    const date = localDate(parts.modifiedAt);
    if (!date) return null;
    return { stem: attach(parts.stem, date, options.position).join("_") };
  }),
  extract: defineMode(range, ({ from, to }, { stem }) => ({
    // lodash keeps an emoji, or a letter and its accent, in one piece.
    stem: toArray(stem)
      .filter((_, at) => at + 1 < from || at + 1 > to)
      .join(""),
  })),
  sanitize: defineMode(z.object({}), (_, { stem, extension }) => ({
    stem: stem.replace(UNSAFE_CHARACTER, "_"),
    extension: extension.replace(UNSAFE_CHARACTER, "_"),
  })),
  changeExtension: defineMode(
    z.object({ extension: text.trim() }),
    ({ extension }, { isDir }) =>
      isDir || !extension
        ? {}
        : { extension: extension.replace(/^\.*/, ".").replace(/\.$/, "") },
  ),
  format: defineMode(
    z.object({ pattern: text, ...counter.shape }),
    ({ pattern, ...options }, { stem, index, modifiedAt }) => {
      const date = pattern.includes("{date}") ? localDate(modifiedAt) : "";
      if (date === null) return null;
      const values = { name: stem, n: numberAt(index, options), date };
      return {
        stem: pattern.replace(
          PLACEHOLDER,
          (_, key: keyof typeof values) => values[key],
        ),
      };
    },
  ),
};

export type RenameMode = keyof typeof renameModes;

const keepNames: Renamer = () => ({});

/** The mode's renamer. While a field has an error, it changes nothing. */
export const readFields = (mode: RenameMode, fields: RenameFields) => {
  const { data, error } = renameModes[mode].schema.safeParse(fields);
  const errors: Partial<RenameFields> = Object.fromEntries(
    (error?.issues ?? []).map(
      ({ path, message }) => [path[0], message] as const,
    ),
  );
  return { renamer: data ?? keepNames, errors };
};
