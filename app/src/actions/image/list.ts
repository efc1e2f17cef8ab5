import { colourPicker } from "@/actions/image/colourPicker";
import { compressImage } from "@/actions/image/compressImage";
import { crop } from "@/actions/image/crop";
import { flip } from "@/actions/image/flip";
import { greyscale } from "@/actions/image/greyscale";
import { iconSet } from "@/actions/image/iconSet";
import { imageConvert } from "@/actions/image/imageConvert";
import { removeBackground } from "@/actions/image/removeBackground";
import { resize } from "@/actions/image/resize";
import { rotate } from "@/actions/image/rotate";
import { saveToPhotos } from "@/actions/image/saveToPhotos";
import type { ActionList } from "@/actions/types";

export const imageActions: ActionList = [
  imageConvert,
  resize,
  crop,
  rotate,
  flip,
  removeBackground,
  colourPicker,
  iconSet,
  compressImage,
  greyscale,
  saveToPhotos,
];
