import {
  createPen,
  drawRegion,
  type Pen,
  penOf,
  pixelsOf,
} from "../image/canvas";
import { luminance } from "../image/luminance";

type Mask = { isByLuminance: boolean; transfer?: Uint8Array };
type Region = [x: number, y: number, width: number, height: number];

/** pdf.js asks for a mask's filter just before it draws that mask. */
let nextMask: Mask | undefined;

const expectMask = (isByLuminance: boolean) => (transfer?: Uint8Array) => {
  nextMask = { isByLuminance, transfer };
  return "none";
};

/**
 * pdf.js applies soft masks (shadows and fades) as SVG filters, which a worker
 * cannot have. This stands in for those, and the canvases below do the work.
 */
export class SoftMaskFilters {
  addAlphaFilter = expectMask(false);
  addLuminosityFilter = expectMask(true);
  addFilter = () => "none";
  destroy = () => undefined;
}

const toOpacity = (source: OffscreenCanvas, region: Region, mask: Mask) => {
  const [x, y, width, height] = region;
  const canvas = drawRegion(source, { x, y, width, height });
  const pixels = pixelsOf(canvas);
  const { data } = pixels;
  for (let at = 0; at < data.length; at += 4) {
    const alpha = data[at + 3];
    const value = mask.isByLuminance
      ? Math.round((luminance(data, at) * alpha) / 255)
      : alpha;
    data[at + 3] = mask.transfer?.[value] ?? value;
  }
  penOf(canvas).putImageData(pixels, 0, 0);
  return canvas;
};

export const createMaskingCanvas = () => {
  const pen = createPen({ width: 1, height: 1 });
  const draw = pen.drawImage.bind(pen) as (
    source: OffscreenCanvas,
    ...place: number[]
  ) => void;
  const drawMasking: typeof draw = (source, ...place) => {
    const mask = nextMask;
    nextMask = undefined;
    if (!mask) return draw(source, ...place);
    draw(
      toOpacity(source, place.slice(0, 4) as Region, mask),
      ...place.slice(4),
    );
  };
  pen.drawImage = drawMasking as Pen["drawImage"];
  return pen.canvas;
};
