import sharp from "sharp";
import { loadImagePage } from "@/documents/image/imagePage";
import { formatOf, type ImageFormat } from "@/documents/format";

export type Lettering = {
  /** In pixels. */
  size?: number;
  font?: string;
  ink?: string;
  /** Any CSS colour, "transparent" included. */
  paper?: string;
  margin?: number;
};

/** A PNG of the lines, just large enough to hold them and a margin. */
export const drawText = async (
  lines: string | string[],
  {
    size = 32,
    font = "DejaVu Sans",
    ink = "black",
    paper = "white",
    margin = size,
  }: Lettering = {},
) => {
  const escaped = [lines]
    .flat()
    .join("\n")
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;");
  const text = `<span foreground="${ink}">${escaped}</span>`;
  const lettering = await sharp({
    text: {
      text,
      font: `${font} ${size}`,
      dpi: 72,
      rgba: true,
      spacing: Math.round(size / 3),
    },
  })
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: "transparent",
    })
    .png()
    .toBuffer();
  if (paper === "transparent") return lettering;
  return sharp(lettering).flatten({ background: paper }).png().toBuffer();
};

/** A white PNG of the given size, with pictures pasted on it. */
export const drawSheet = (
  width: number,
  height: number,
  pictures: { input: Buffer; left: number; top: number }[] = [],
) =>
  sharp({ create: { width, height, channels: 3, background: "white" } })
    .composite(pictures)
    .removeAlpha()
    .png()
    .toBuffer();

/** The picture turned clockwise by any angle, on white. */
export const turn = (picture: Buffer, degrees: number) =>
  sharp(picture).rotate(degrees, { background: "white" }).png().toBuffer();

/** The pixels that an engine is given for an image file. */
export const rasterOf = async (bytes: Uint8Array, index = 0) => {
  const format = (await formatOf(bytes)) as ImageFormat;
  return (await loadImagePage({ bytes, format, index })).picture.raster;
};
