import { blockText, toText } from "@right-click/common/export/text";
import type { PageLayout } from "@right-click/common/page/layout";
import dayjs from "dayjs";
import { t } from "i18next";
import truncate from "lodash/truncate";

const LONGEST_TITLE = 50;
const YEAR = String.raw`(?:19|20)\d\d`;
const MONTH = String.raw`(?:jan|ene|feb|fév|m[aä]r|a[pbv]r|ma[iy]|ju[nli]|a[ug][go]|aoû|sep|o[ck]t|nov|d[eiéz][cz])[a-zéû]*\.?`;

/** A date is kept as it is printed, since 03/04 does not say which is the month. */
const DATE = new RegExp(
  [
    String.raw`${YEAR}-\d\d-\d\d`,
    String.raw`\d\d?([./-])\d\d?\1${YEAR}`,
    String.raw`\d\d?(?:\.|st|nd|rd|th)? (?:de )?${MONTH},? (?:de )?${YEAR}`,
    String.raw`${MONTH} \d\d?(?:st|nd|rd|th)?, ${YEAR}`,
  ]
    .map((form) => String.raw`\b${form}\b`)
    .join("|"),
  "i",
);

/** The page's title and date. Failing those, "Scan" and today's. */
export const suggestName = (page?: PageLayout) => {
  const blocks = page?.blocks ?? [];
  const [titled] = [
    ...blocks.filter(({ type }) => type === "heading"),
    ...blocks.slice(0, 1),
  ];
  const [title] = titled ? blockText(titled).split("\n") : [""];
  const date =
    DATE.exec(toText(page ? [page] : []))?.[0] ?? dayjs().format("YYYY-MM-DD");
  const words = truncate(title.replace(date, ""), {
    length: LONGEST_TITLE,
    separator: " ",
    omission: "",
  });
  return `${words.replace(/^[\s.]+/, "") || t("scan.fileName")} ${date}`
    .replaceAll("/", "-")
    .replace(/[\s\\:*?"<>|]+/g, " ")
    .trim();
};
