import sharp from "sharp";
import { produce } from "./programs";
import { LETTER } from "./texts";

export const SHEET = { width: 840, height: 1188 };

/** The letter's lines thrice over, on a white PNG of A4's shape. `drawing` is more SVG, laid under the text. */
export const drawLetter = (drawing = "") => {
  const lines = [...LETTER, ...LETTER, ...LETTER].map(
    (line, row) =>
      `<text x="90" y="${150 + 40 * row}" font-family="DejaVu Sans" font-size="24">${line}</text>`,
  );
  const svg = `<svg width="${SHEET.width}" height="${SHEET.height}">${drawing}${lines.join("")}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: "white" })
    .png()
    .toBuffer();
};

/** The sheet as a phone would take it: bent, at a slant, dim, and darker towards one side. */
export const photograph = (
  sheet: Buffer,
  { ground = "#403020", bend = 30, over = "", size = 130 } = {},
) =>
  produce(
    `convert IN +level 8%,80% -background ${ground} -bordercolor ${ground} -border 10% -wave ${bend}x2200 ` +
      `-virtual-pixel background -distort Perspective 0,0,50,20,1000,0,940,50,1000,1400,1000,1400,0,1400,0,1370 ${over}` +
      `( +clone -sparse-color Barycentric 0,0,white,1000,1400,gray55 ) -compose Multiply -composite -resize ${size}% -blur 0x0.7 -quality 85 OUT.jpg`,
    sheet,
  );
