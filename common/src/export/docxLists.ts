import { type ILevelsOptions, LevelFormat } from "docx";

/** In twentieths of a point. */
const INDENT = 360;
const ROMAN =
  "i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx".split(
    " ",
  );

type Marker = Required<Pick<ILevelsOptions, "format" | "text" | "start">>;

/** What a marker could count. "i." is the first numeral or the ninth letter. */
const readingsOf = (marker: string): Marker[] => {
  const [counter] = /[1-9]\d*|[a-z]+/.exec(marker) ?? [];
  // A mark that Word cannot count stays as it is printed.
  const literal = { format: LevelFormat.BULLET, text: marker, start: 1 };
  if (!counter) return [literal];
  const text = marker.replace(counter, "%1");
  const letter = counter.length === 1 ? parseInt(counter, 36) - 9 : 0;
  return [
    { format: LevelFormat.DECIMAL, text, start: Number(counter) },
    {
      format: LevelFormat.LOWER_ROMAN,
      text,
      start: ROMAN.indexOf(counter) + 1,
    },
    { format: LevelFormat.LOWER_LETTER, text, start: letter },
    literal,
  ].filter(({ start }) => start > 0);
};

export type Lists = ReturnType<typeof createLists>;

/** Turns printed markers into Word's own lists, which show the same numbers. */
export const createLists = () => {
  const config: { reference: string; levels: ILevelsOptions[] }[] = [];
  /** For each depth, the list that is under way and the marker that it would show next. */
  const open: (Marker & { reference: string })[] = [];

  const begin = (marker: Marker, depth: number) => {
    const reference = `list${config.length}`;
    const levels = Array.from({ length: depth + 1 }, (_, level) => ({
      ...marker,
      level,
      text: marker.text.replace("%1", `%${level + 1}`),
      style: {
        paragraph: { indent: { left: INDENT * (level + 2), hanging: INDENT } },
      },
    }));
    config.push({ reference, levels });
    return { ...marker, reference };
  };

  /** Gives the numbering for the document's next item. */
  const add = ({
    ordinal = "•",
    depth,
  }: {
    ordinal?: string;
    depth: number;
  }) => {
    const readings = readingsOf(ordinal);
    const next = open[depth];
    const goesOn = readings.some(
      ({ format, text, start }) =>
        format === next?.format && text === next.text && start === next.start,
    );
    const list = goesOn ? next : begin(readings[0], depth);
    const step = list.format === LevelFormat.BULLET ? 0 : 1;
    open.length = depth;
    open[depth] = { ...list, start: list.start + step };
    return { reference: list.reference, level: depth };
  };

  return { config, add };
};
