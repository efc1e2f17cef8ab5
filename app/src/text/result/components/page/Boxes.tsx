import type { Quad } from "@right-click/common/page/words";
import type { Size } from "@right-click/workbench/image/geometry";
import { Path } from "react-native-svg";
import { cornersOf } from "@/text/reading/pageGeometry";

interface BoxesProps {
  boxes: Quad[];
  ink: string;
  opacity: number;
  outline?: number;
}

const pathAround = (boxes: Quad[]) =>
  boxes.map((box) => `M${box.join("L")}Z`).join("");

/** All in one path, which costs far less than a shape for each word. */
export const Boxes = ({ boxes, ink, opacity, outline = 0 }: BoxesProps) => (
  <Path
    d={pathAround(boxes)}
    fill={ink}
    fillOpacity={opacity}
    stroke={ink}
    strokeWidth={outline}
    strokeLinejoin="round"
  />
);

/** Covers all of a picture but the boxes. */
export const Veil = ({
  boxes,
  ink,
  opacity,
  width,
  height,
}: BoxesProps & Size) => (
  <Path
    d={pathAround([
      cornersOf([
        [0, 0],
        [width, height],
      ]),
      ...boxes,
    ])}
    fillRule="evenodd"
    fill={ink}
    fillOpacity={opacity}
  />
);
