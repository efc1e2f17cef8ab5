import type { Rect } from "@right-click/workbench/image/geometry";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Choices } from "@/common/components/Choices";
import { Pending } from "@/common/components/Pending";
import { StartButton } from "@/common/components/StartButton";
import { CropFields } from "@/features/Images/components/CropFields";
import { CropFrame } from "@/features/Images/components/CropFrame";
import { ImageScreen } from "@/features/Images/components/ImageScreen";
import { PictureAndControls } from "@/features/Images/components/PictureAndControls";
import {
  largestBox,
  RATIOS,
  toWholePixels,
} from "@/features/Images/services/cropBox";
import type { ScreenProps } from "@/navigation/screenParams";
import { startEdit } from "@/tools/images/edits";
import { ImageStage } from "@/viewing/ImageStage";
import { useImagePreview } from "@/viewing/useImagePreview";

const TOOL = { title: "images.crop.title", suffix: "-cropped" } as const;

export const CropScreen = ({ route }: ScreenProps<"Crop">) => {
  const { entries } = route.params;
  const { t } = useTranslation();
  const { data: image, error } = useImagePreview(entries[0].path);
  const [ratio, setRatio] = useState<number>();
  const [dragged, setDragged] = useState<Rect>();

  if (!image) {
    return (
      <ImageScreen title={TOOL.title} entries={entries}>
        <Pending error={error} />
      </ImageScreen>
    );
  }

  const limits = { image, ratio };
  const box = toWholePixels(dragged ?? largestBox(limits), limits);
  const editor = { box, limits, onChange: setDragged };

  return (
    <ImageScreen
      title={TOOL.title}
      entries={entries}
      footer={
        <StartButton
          label={t("images.saveCopy")}
          start={() => startEdit(entries, TOOL, { type: "crop", rect: box })}
        />
      }
    >
      <PictureAndControls
        picture={
          <ImageStage
            image={image}
            label={entries[0].name}
            overlay={(scale) => <CropFrame {...editor} scale={scale} />}
          />
        }
      >
        <Choices
          label={t("images.crop.ratio")}
          options={[
            { value: undefined, label: t("images.crop.free") },
            ...Object.entries(RATIOS).map(([label, value]) => ({
              label,
              value,
            })),
          ]}
          value={ratio}
          onChange={(chosen) => {
            setRatio(chosen);
            setDragged(chosen ? undefined : box);
          }}
        />
        <CropFields {...editor} />
      </PictureAndControls>
    </ImageScreen>
  );
};
