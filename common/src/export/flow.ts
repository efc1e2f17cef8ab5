import { rankHeadings, type Rank } from "../layout/document/headingRanks";
import { joinPages, joinPastFootnotes } from "../layout/document/joinPages";
import { joinTables } from "../layout/document/joinTables";
import { findListDepths } from "../layout/document/listDepths";
import { isText, type Placed } from "../layout/document/placed";
import type { Line, PageLayout, Table } from "../page/layout";
import { BULLET, ORDINAL } from "../page/listMarkers";
import type { Quad } from "../page/words";
import { areStacked, blockText } from "./text";

/** `text` is ready to write. `lines` hold its words, for their weight. */
type Wording = { text: string; lines: Line[] };

export type FlowItem =
  | ({ type: "heading"; rank: Rank } & Wording)
  | ({
      type: "paragraph";
      role?: "caption" | "footnote";
      /** It stands right under the line before it, as in an address. */
      isStacked: boolean;
    } & Wording)
  | ({
      type: "listItem";
      depth: number;
      /** As printed, such as "2." or "(b)"; none for a bullet. `text` holds neither. */
      ordinal?: string;
    } & Wording)
  | ({ type: "code" } & Wording)
  | { type: "table"; table: Table }
  | { type: "picture"; pageNumber: number; box: Quad };

const splitMarker = (text: string) => {
  const ordinal = ORDINAL.exec(text)?.[0].trim();
  return ordinal
    ? { ordinal, text: text.slice(ordinal.length).trim() }
    : { text: text.replace(BULLET, "") };
};

/** Empty lines part a listing into blocks, which are one listing again here. */
const joinCode = (items: FlowItem[]) => {
  const joined: FlowItem[] = [];
  for (const item of items) {
    const last = joined.at(-1);
    if (item.type === "code" && last?.type === "code") {
      last.text += `\n\n${item.text}`;
      last.lines.push(...item.lines);
    } else joined.push(item);
  }
  return joined;
};

/** Each picture goes before the first block that its page has after it. */
const withPictures = (
  pages: PageLayout[],
  blocks: Placed[],
  toItems: (placed: Placed, index: number) => FlowItem[],
) => {
  let next = 0;
  return pages.flatMap((page) => {
    const items: [place: number, FlowItem][] = (page.pictures ?? []).map(
      ({ box, beforeBlock }) => [
        beforeBlock,
        { type: "picture", pageNumber: page.number, box },
      ],
    );
    for (; blocks[next]?.page === page; next++) {
      for (const item of toItems(blocks[next], next))
        items.push([blocks[next].index, item]);
    }
    return items.sort(([a], [b]) => a - b).map(([, item]) => item);
  });
};

/**
 * A document as it reads, rather than as it was printed: headings ranked over
 * all its pages, paragraphs whole, lists nested, and no running heads.
 */
export const toFlow = (pages: PageLayout[]): FlowItem[] => {
  const blocks = joinTables(joinPastFootnotes(joinPages(pages)));
  const depths = findListDepths(blocks);
  const ranks = rankHeadings(
    blocks
      .filter(isText)
      .filter(({ block }) => block.type === "heading" && !block.role),
  );
  const items = withPictures(pages, blocks, (placed, index): FlowItem[] => {
    const { block } = placed;
    if (block.type === "table") return [{ type: "table", table: block }];
    const { lines, role } = block;
    const text = blockText(block);
    if (role === "runningHead" || !text.trim()) return [];
    if (role === "code") return [{ type: "code", text, lines: [...lines] }];
    const [rank, depth] = [ranks.get(placed), depths.get(placed)];
    if (rank) return [{ type: "heading", rank, text, lines }];
    if (depth !== undefined)
      return [{ type: "listItem", depth, lines, ...splitMarker(text) }];
    const isStacked = areStacked(blocks[index - 1]?.block, block);
    return [{ type: "paragraph", role, isStacked, text, lines }];
  });
  return joinCode(items);
};
