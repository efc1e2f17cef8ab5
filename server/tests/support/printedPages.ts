import sharp from "sharp";

const escape = (text: string) =>
  text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

/** Parts of a page, placed in ems. `y` is a text's baseline. */
export const text = (content: string, x: number, y: number, attributes = "") =>
  `<text x="${x * 10}" y="${y * 10}" xml:space="preserve" ${attributes}>${escape(content).replace(/\^(\d+)/g, '<tspan font-size="6.2" dy="-3.6">$1</tspan><tspan dy="3.6">\u200b</tspan>')}</text>`;

export const turnedText = (content: string, x: number, y: number) =>
  text(content, x, y, `transform="rotate(-90 ${x * 10} ${y * 10})"`);

export const path = (
  steps: string,
  attributes = 'fill="none" stroke="black"',
) =>
  `<path transform="scale(10)" stroke-width="0.07" d="${steps}" ${attributes}/>`;

export const frame = (
  x: number,
  y: number,
  width: number,
  height = width,
  attributes?: string,
) => path(`M${x} ${y}h${width}v${height}h${-width}z`, attributes);

export const circle = (x: number, y: number, radius: number, fill = "none") =>
  `<circle cx="${x * 10}" cy="${y * 10}" r="${radius * 10}" stroke="black" stroke-width="0.7" fill="${fill}"/>`;

export const lines = (texts: string[], x = 2, y = 3) =>
  texts.map((line, i) => text(line, x, y + 1.7 * i));

export type Printing = {
  font?: string;
  em?: number;
  tilt?: number;
  width?: number;
  height?: number;
};

/** The parts as a scanner gives them: a little tilted, soft and compressed. */
export const scanOf = (
  parts: string[],
  {
    font = "Liberation Sans",
    em = 26,
    tilt = 0.7,
    width = 32,
    height = 18,
  }: Printing = {},
) =>
  sharp(
    Buffer.from(
      `<svg width="${width * em}" height="${height * em}" viewBox="0 0 ${width * 10} ${height * 10}"><rect width="100%" height="100%" fill="#f4f2ee"/><g font-family="${font}" font-size="10" transform="rotate(${tilt} ${width * 5} ${height * 5})">${parts.join("")}</g></svg>`,
    ),
  )
    .blur(0.5)
    .jpeg({ quality: 75 })
    .toBuffer();
