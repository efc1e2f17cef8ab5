import { t } from "i18next";
import type { SizeTemplate } from "@/storage/sizeTemplates";

/** Squares by their side, and other shapes as width and height. */
const SIZES = {
  appIcons: [16, 32, 64, 128, 256, 512, 1024],
  ios: [40, 58, 60, 76, 80, 87, 120, 152, 167, 180, 1024],
  android: [48, 72, 96, 144, 192, 512],
  favicons: [16, 32, 48, 180, 192, 512],
  social: [1080, [1080, 1920], [1200, 630], [1280, 720]],
};

export const defaultSuffix = (w: number, h: number) => `-${w}x${h}`;

export const builtInSizeTemplates = (): Omit<SizeTemplate, "updatedAt">[] =>
  (Object.keys(SIZES) as (keyof typeof SIZES)[]).map((id) => ({
    id,
    name: t(`images.resize.builtIn.${id}`),
    builtIn: true,
    sizes: SIZES[id].map((size) => {
      const [w, h = w] = [size].flat();
      return { w, h, suffix: defaultSuffix(w, h) };
    }),
  }));
