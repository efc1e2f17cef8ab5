import {
  AlignmentType,
  Document,
  ImageRun,
  type IRunOptions,
  type IStylesOptions,
  Packer,
  Paragraph,
  Table as WordTable,
  TableCell,
  TableRow,
  TextRun,
  WidthType,
} from "docx";

import { enclose } from "../page/geometry";
import type { Line, PageLayout, Table } from "../page/layout";
import { isRightToLeft } from "../page/scripts";
import type { Quad } from "../page/words";
import { type TypedCell, typedCells } from "./cells";
import { createLists, type Lists } from "./docxLists";
import { toFlow } from "./flow";

/** A part of a page, in shares of its width and height. */
export type Area = { left: number; top: number; width: number; height: number };

export type WordSource = {
  name?: string;
  pages: PageLayout[];
  /** Each area as a JPEG, turned by the page's `rotation`. */
  cutPictures: (page: PageLayout, areas: Area[]) => Promise<Uint8Array[]>;
};

/** An A4 page, and the room between its margins, in Word's pixels. */
const PAGE_WIDTH = 794;
const ROOM = { width: 600, height: 900 };
const TWIPS_A_PIXEL = 15;
/** A column's share of a table follows its longest text, within these lengths. */
const COLUMN_LETTERS = { least: 4, most: 30 };
const NOT_IN_XML = /[\p{Cc}\p{Surrogate}\ufffe\uffff]/gu;

const STYLES: IStylesOptions = {
  default: {
    document: {
      run: { font: "Calibri", size: "11pt" },
      paragraph: { spacing: { after: 160 } },
    },
  },
  paragraphStyles: [
    { id: "Normal", name: "Normal", quickFormat: true },
    { id: "caption", name: "caption", run: { italics: true, size: "9pt" } },
    { id: "footnote", name: "Note", run: { size: "9pt" } },
    { id: "code", name: "Code", run: { font: "Courier New", size: "9pt" } },
  ],
};

/** The text in stretches that are by turns plain and bold. */
const splitByWeight = (text: string, lines: Line[]) => {
  const cuts = [0];
  let end = 0;
  for (const word of lines.flatMap(({ words }) => words)) {
    // The text has lost a list's marker, and the hyphens of broken words.
    const letters = word.text.replace(/\p{P}+$/u, "");
    const start = text.indexOf(letters, end);
    if (start < 0 || /[\p{L}\p{N}]/u.test(text.slice(end, start))) continue;
    if (Boolean(word.isBold) !== (cuts.length % 2 === 0)) cuts.push(start);
    end = start + letters.length;
  }
  return cuts.map((cut, at) => text.slice(cut, cuts[at + 1]));
};

const write = (text: string, run: IRunOptions = {}, lines: Line[] = []) => {
  const rightToLeft =
    isRightToLeft(/\p{L}/u.exec(text)?.[0] ?? "") || undefined;
  const stretches = splitByWeight(text.replace(NOT_IN_XML, " "), lines);
  return {
    bidirectional: rightToLeft,
    children: stretches.map(
      (text, at) =>
        new TextRun({
          text,
          rightToLeft,
          bold: at % 2 === 1 || undefined,
          ...run,
        }),
    ),
  };
};

const toCell = ({ text, amount, isHeader, rowSpan, colSpan }: TypedCell) =>
  new TableCell({
    rowSpan,
    columnSpan: colSpan,
    children: [
      new Paragraph({
        ...write(text, { bold: isHeader || undefined }),
        alignment: amount && AlignmentType.RIGHT,
        spacing: { after: 0 },
      }),
    ],
  });

const toTable = (table: Table) => {
  const rows = typedCells(table);
  const letters = rows[0].map((_, column) =>
    Math.min(
      COLUMN_LETTERS.most,
      rows.reduce(
        (most, { [column]: cell }) =>
          Math.max(most, cell?.colSpan === 1 ? cell.text.length + 2 : 0),
        COLUMN_LETTERS.least,
      ),
    ),
  );
  const width = ROOM.width * TWIPS_A_PIXEL;
  const perLetter = width / letters.reduce((sum, count) => sum + count);
  return new WordTable({
    width: { size: width, type: WidthType.DXA },
    columnWidths: letters.map((count) => Math.floor(count * perLetter)),
    margins: { top: 40, bottom: 40, left: 60, right: 60 },
    rows: rows.map(
      (cells, row) =>
        new TableRow({
          tableHeader: row < (table.headerRows ?? 0) || undefined,
          children: cells.flatMap((cell) => (cell ? toCell(cell) : [])),
        }),
    ),
  });
};

const areaOf = (box: Quad, page: PageLayout): Area => {
  const [[left, top], , [right, bottom]] = enclose([box], 0).map(([x, y]) =>
    [x / page.width, y / page.height].map((share) =>
      Math.min(1, Math.max(0, share)),
    ),
  );
  return { left, top, width: right - left, height: bottom - top };
};

/** As large on the new page as it was on the old. */
const toPicture = (data: Uint8Array, area: Area, page: PageLayout) => {
  const sides = [area.width * page.width, area.height * page.height];
  const [width, height] = page.rotation % 180 ? sides.reverse() : sides;
  const scale = Math.min(
    PAGE_WIDTH / Math.min(page.width, page.height),
    ROOM.width / width,
    ROOM.height / height,
  );
  const transformation = { width: width * scale, height: height * scale };
  return new ImageRun({ type: "jpg", data, transformation });
};

const picturesByBox = async ({ pages, cutPictures }: WordSource) => {
  const pictures = new Map<Quad, ImageRun[]>();
  for (const page of pages) {
    const boxes = page.pictures?.map(({ box }) => box) ?? [];
    const areas = boxes.map((box) => areaOf(box, page));
    const jpegs = areas.length > 0 ? await cutPictures(page, areas) : [];
    for (const [at, jpeg] of jpegs.entries())
      pictures.set(boxes[at], [toPicture(jpeg, areas[at], page)]);
  }
  return pictures;
};

const writeFile = async (file: WordSource, lists: Lists) => {
  const pictures = await picturesByBox(file);
  const flow = toFlow(file.pages);
  return flow.flatMap((item, at) => {
    // Word would join two tables that touch.
    if (item.type === "table") return [toTable(item.table), new Paragraph({})];
    if (item.type === "picture")
      return new Paragraph({ children: pictures.get(item.box) });
    if (item.type === "heading")
      return new Paragraph({
        ...write(item.text),
        heading: `Heading${item.rank}`,
      });
    if (item.type === "code")
      return new Paragraph({
        style: "code",
        children: item.text
          .split("\n")
          .flatMap((line, row) => write(line, { break: row && 1 }).children),
      });
    const wording = write(item.text, {}, item.lines);
    if (item.type === "listItem")
      return new Paragraph({ ...wording, numbering: lists.add(item) });
    const next = flow.at(at + 1);
    const isClosedUp = next?.type === "paragraph" && next.isStacked;
    return new Paragraph({
      ...wording,
      style: item.role,
      spacing: isClosedUp ? { after: 0 } : undefined,
    });
  });
};

/** A Word document. Of several files, each starts a page under its name. */
export const toDocx = async (files: WordSource[]) => {
  const lists = createLists();
  const sections = [];
  for (const file of files) {
    const title = new Paragraph({
      ...write(file.name ?? ""),
      heading: "Title",
    });
    const body = await writeFile(file, lists);
    sections.push({ children: files.length > 1 ? [title, ...body] : body });
  }
  const document = new Document({
    creator: "",
    lastModifiedBy: "",
    styles: STYLES,
    numbering: { config: lists.config },
    sections,
  });
  return new Uint8Array(await Packer.toArrayBuffer(document));
};
