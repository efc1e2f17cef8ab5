// Draws the app's icons. Run `npx tsx scripts/drawIcons.ts` after changing the drawing.
import sharp from "sharp";
import { inProject } from "./paths";

const GROUND = `<linearGradient id="violet" x2="1" y2="1">
  <stop stop-color="#a855f7"/><stop offset="1" stop-color="#6d28d9"/>
</linearGradient>`;

const POINTER = "M570 500v318l84-74 58 126 62-29-58-124h112z";

/** A context menu and its pointer in one colour, so that Android can tint it. */
const mark = (scale: number) => `<mask id="mark">
  <rect x="220" y="190" width="500" height="560" rx="84" fill="#fff"/>
  <g stroke="#000" stroke-width="56" stroke-linecap="round">
    <path d="M330 330h280M330 470h130M330 610h130"/>
  </g>
  <path d="${POINTER}" stroke="#000" stroke-width="104" stroke-linejoin="round"/>
  <path d="${POINTER}" fill="#fff" stroke="#fff" stroke-width="24" stroke-linejoin="round"/>
</mask>
<g transform="translate(512 512) scale(${scale}) translate(-524 -532)">
  <rect width="1024" height="1024" fill="#fff" mask="url(#mark)"/>
</g>`;

const tile = (radius: number, scale = 0.92) =>
  `${GROUND}<rect width="1024" height="1024" rx="${radius}" fill="url(#violet)"/>${mark(scale)}`;

const inApp = (name: string) => `app/src/assets/icons/${name}.png`;
const onWeb = (name: string) => `app/public/icons/${name}.png`;

const icons = [
  { path: inApp("icon"), side: 1024, drawing: tile(0) },
  // Android crops an adaptive icon to its middle 61 %.
  { path: inApp("adaptive"), side: 1024, drawing: mark(0.62) },
  { path: inApp("splash"), side: 512, drawing: tile(230) },
  { path: inApp("logo"), side: 96, drawing: tile(230) },
  { path: onWeb("apple"), side: 180, drawing: tile(0) },
  { path: onWeb("192"), side: 192, drawing: tile(230) },
  { path: onWeb("512"), side: 512, drawing: tile(230) },
  // A launcher may crop this one to a circle of 80 %.
  { path: onWeb("maskable"), side: 512, drawing: tile(0, 0.72) },
];

for (const { path, side, drawing } of icons) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(side)
    .png({ compressionLevel: 9 })
    .toFile(inProject(path));
}
