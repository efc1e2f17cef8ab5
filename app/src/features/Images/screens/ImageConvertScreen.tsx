import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Choices } from "@/common/components/Choices";
import { StartButton } from "@/common/components/StartButton";
import { ImageScreen } from "@/features/Images/components/ImageScreen";
import { PictureAndControls } from "@/features/Images/components/PictureAndControls";
import { SliderField } from "@/features/Images/components/SliderField";
import { useImageToolStyles } from "@/features/Images/styles/useImageToolStyles";
import type { ScreenProps } from "@/navigation/screenParams";
import { startTool } from "@/tools/startTool";
import { ImageView } from "@/viewing/ImageView";
import { runTask } from "@/workbench/runTask";

const FORMATS = ["png", "jpeg", "bmp", "tiff", "gif", "pdf"] as const;

export const ImageConvertScreen = ({ route }: ScreenProps<"ImageConvert">) => {
  const { entries } = route.params;
  const { t } = useTranslation();
  const styles = useImageToolStyles();
  const [format, setFormat] = useState<(typeof FORMATS)[number]>("png");
  const [quality, setQuality] = useState(90);

  const convert = () =>
    startTool(entries, {
      title: "images.convert.title",
      settings: { format, quality },
      run: (input, signal) =>
        format === "pdf"
          ? runTask("mergePdf", input, signal)
          : runTask("editImage", { ...input, format, quality }, signal),
    });

  return (
    <ImageScreen
      title="images.convert.title"
      entries={entries}
      footer={
        <StartButton
          label={t("images.convert.start", { count: entries.length })}
          start={convert}
        />
      }
    >
      <PictureAndControls picture={<ImageView path={entries[0].path} />}>
        <Choices
          label={t("images.convert.format")}
          options={FORMATS.map((value) => ({
            value,
            label: value.toUpperCase(),
          }))}
          value={format}
          onChange={setFormat}
        />
        {format === "jpeg" && (
          <SliderField
            label={t("images.convert.quality")}
            min={1}
            max={100}
            value={quality}
            onChange={setQuality}
          />
        )}
        <Text variant="bodyMedium" style={styles.hint}>
          {t(`images.convert.about.${format}`)}
        </Text>
      </PictureAndControls>
    </ImageScreen>
  );
};
