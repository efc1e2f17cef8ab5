import type { Rect } from "@right-click/workbench/image/geometry";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NumberField } from "@/features/Images/components/NumberField";
import { type CropLimits, placeBox } from "@/features/Images/services/cropBox";
import { useImageToolStyles } from "@/features/Images/styles/useImageToolStyles";

interface CropFieldsProps {
  box: Rect;
  limits: CropLimits;
  onChange: (box: Rect) => void;
}

/** The crop box in numbers, for exact work and for those who cannot drag. */
export const CropFields = ({ box, limits, onChange }: CropFieldsProps) => {
  const { t } = useTranslation();
  const styles = useImageToolStyles();
  const { image, ratio } = limits;

  const change = (to: Partial<Rect>) =>
    onChange(placeBox({ ...box, ...to }, limits));
  const resize = (width: number, height: number) => change({ width, height });

  return (
    <View style={styles.fields}>
      <NumberField
        label={t("images.left")}
        value={box.x}
        min={0}
        max={image.width - 1}
        onChange={(x) => change({ x })}
      />
      <NumberField
        label={t("images.top")}
        value={box.y}
        min={0}
        max={image.height - 1}
        onChange={(y) => change({ y })}
      />
      <NumberField
        label={t("images.width")}
        value={box.width}
        min={1}
        max={image.width}
        onChange={(width) => resize(width, ratio ? width / ratio : box.height)}
      />
      <NumberField
        label={t("images.height")}
        value={box.height}
        min={1}
        max={image.height}
        onChange={(height) =>
          resize(ratio ? height * ratio : box.width, height)
        }
      />
    </View>
  );
};
