import sumBy from "lodash/sumBy";

import { penOf } from "../../image/canvas";
import type { Size } from "../../image/geometry";
import type { Layer } from "../types";
import type { PageSetup } from "./pageSetup";
import { first, isOn } from "./xml";

/** What the codes `&P`, `&N`, `&A` and `&F` stand for. */
export type Fields = { P: number; N: number; A: string; F: string };

type Section = { text: string; size: number; styles: Set<string> };

const TOKEN = /&(?:"[^"]*"|K[\dA-F+-]{6}|\d+|.)|[^&]+/gis;
const ALIGNMENTS = { L: "left", C: "center", R: "right" } as const;
const STYLES = {
  bold: /^&(B|".*,.*Bold.*")$/,
  italic: /^&(I|".*,.*Italic.*")$/,
};
const LINE_HEIGHT = 1.2;
/** Holds the place of a section's picture in its text. */
const PICTURE = "\ufffc";

/** Excel's codes, as in `&LReport&RPage &P`. Each section takes one style. */
export const parseSections = (codes: string, fields: Fields) => {
  const now = new Date();
  const values: Partial<Record<string, string | number>> = {
    ...fields,
    D: now.toLocaleDateString(),
    T: now.toLocaleTimeString([], { timeStyle: "short" }),
    G: PICTURE,
    "&": "&",
  };
  const sections = new Map<CanvasTextAlign, Section>();
  let align: CanvasTextAlign = "center";
  for (const [token] of codes.matchAll(TOKEN)) {
    const code = token.startsWith("&") ? token.slice(1) : undefined;
    align = ALIGNMENTS[code as keyof typeof ALIGNMENTS] ?? align;
    const section = sections.get(align) ?? {
      text: "",
      size: 11,
      styles: new Set(),
    };
    sections.set(align, section);
    section.text += code ? (values[code] ?? "") : token;
    section.size = Number(code) || section.size;
    for (const [style, pattern] of Object.entries(STYLES)) {
      if (pattern.test(token)) section.styles.add(style);
    }
  }
  return sections;
};

/** The header and footer of a sheet's page, the first of which has `index` 0. */
export const headerAndFooter = (
  setup: PageSetup,
  { paper, zoom, index }: { paper: Size; zoom: number; index: number },
  fields: Fields,
) => {
  const { differentFirst, differentOddEven } = setup.headerFooter.$;
  const isEven = isOn(differentOddEven) && fields.P % 2 === 0;
  const kind =
    isOn(differentFirst) && index === 0 ? "first" : isEven ? "even" : "odd";
  const [header = "", footer = ""] = ["Header", "Footer"].map(
    (part) => first(setup.headerFooter, kind + part).text,
  );
  const [left, right] = setup.columns.margins;

  const toLayer = (codes: string, isHeader: boolean): Layer => {
    const sections = [...parseSections(codes, fields)].map(
      ([align, { text, size, styles }]) => {
        const id = `${align[0]}${isHeader ? "H" : "F"}${kind === "odd" ? "" : kind}`;
        const picture = setup.pictures.find(
          (each) => each.id === id.toUpperCase(),
        );
        const step = size * zoom * LINE_HEIGHT;
        const lines = text.split(/\r?\n/).map((line) => {
          const [before, ...after] = line.split(PICTURE);
          const shown = after.length > 0 ? picture : undefined;
          const height = Math.max(step, (shown?.height ?? 0) * zoom);
          return { before, picture: shown, after: after.join(""), height };
        });
        const font = `${[...styles].join(" ")} ${size * zoom}px Calibri, Carlito, sans-serif`;
        return { align, lines, step, font, height: sumBy(lines, "height") };
      },
    );
    const width = paper.width - left - right;
    const height = Math.max(...sections.map((section) => section.height));
    const y = isHeader
      ? setup.headerMargin
      : paper.height - setup.footerMargin - height;
    const render: Layer["render"] = async (canvas, scale) => {
      Object.assign(canvas, { width: width * scale, height: height * scale });
      const pen = penOf(canvas);
      pen.scale(scale, scale);
      pen.textBaseline = "middle";
      for (const { align, lines, step, font, ...section } of sections) {
        pen.font = font;
        let bottom = isHeader ? 0 : height - section.height;
        for (const { before, picture, after, ...line } of lines) {
          bottom += line.height;
          const [lead, tail] = [before, after].map(
            (text) => pen.measureText(text).width,
          );
          const gap = (picture?.width ?? 0) * zoom;
          const spare = Math.max(0, width - lead - gap - tail);
          const x =
            align === "left" ? 0 : align === "right" ? spare : spare / 2;
          pen.fillText(before, x, bottom - step / 2, width);
          if (after)
            pen.fillText(after, x + lead + gap, bottom - step / 2, width);
          if (!picture) continue;
          const tall = picture.height * zoom;
          pen.drawImage(
            await createImageBitmap(picture.file),
            x + lead,
            bottom - tall,
            gap,
            tall,
          );
        }
      }
      return [];
    };
    return { place: { x: left, y, width, height }, render };
  };

  return {
    header: header ? [toLayer(header, true)] : [],
    footer: footer ? [toLayer(footer, false)] : [],
  };
};
