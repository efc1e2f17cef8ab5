import type { Point } from "@right-click/workbench/image/geometry";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colorKit } from "reanimated-color-picker";
import { IconButton } from "@/common/components/IconButton";
import { Pending } from "@/common/components/Pending";
import { ColourValues } from "@/features/Images/components/ColourValues";
import { ImageScreen } from "@/features/Images/components/ImageScreen";
import { NumberField } from "@/features/Images/components/NumberField";
import { PictureAndControls } from "@/features/Images/components/PictureAndControls";
import { PixelPointer } from "@/features/Images/components/PixelPointer";
import { canZoomIn, zoomRegion } from "@/features/Images/services/zoomRegion";
import { useImageToolStyles } from "@/features/Images/styles/useImageToolStyles";
import type { FileEntry } from "@/files/types";
import type { ScreenProps } from "@/navigation/screenParams";
import { ImageStage } from "@/viewing/ImageStage";
import { fileSource } from "@/workbench/fileSource";
import { openTask, type TaskResult } from "@/workbench/runTask";
import { useOpenTask } from "@/workbench/useOpenTask";

interface PickerProps {
  entry: FileEntry;
  image: TaskResult<"inspectImage">;
}

/** The last answer stays on screen until the next one comes. */
const WHILE_SHOWN = { placeholderData: keepPreviousData, gcTime: 0 };

const inspect = async (path: string, signal: AbortSignal) =>
  openTask("inspectImage", { source: await fileSource(path) }, signal);

const Picker = ({ entry, image }: PickerProps) => {
  const { t } = useTranslation();
  const styles = useImageToolStyles();
  const [point, setPoint] = useState({
    x: image.width >> 1,
    y: image.height >> 1,
  });
  const [{ zoom, around }, setView] = useState({ zoom: 1, around: point });
  const region = zoomRegion(image, zoom, around);

  const { data: shown, error } = useQuery({
    queryKey: ["imageRegion", entry.path, region],
    queryFn: async () => ({ ...region, uri: await image.showRegion(region) }),
    ...WHILE_SHOWN,
  });
  const { data: colour } = useQuery({
    queryKey: ["pixel", entry.path, point],
    queryFn: () => image.readPixel(point),
    ...WHILE_SHOWN,
  });

  const goTo = (to: Partial<Point>) => {
    setPoint({ ...point, ...to });
    setView({ zoom, around: { ...point, ...to } });
  };

  if (!shown || !colour) return <Pending error={error} />;
  return (
    <PictureAndControls
      picture={
        <ImageStage
          image={shown}
          label={entry.name}
          overlay={(scale) => (
            <PixelPointer
              point={point}
              region={shown}
              scale={scale}
              onChange={setPoint}
            />
          )}
        />
      }
    >
      <View style={styles.fields}>
        <View
          style={[styles.swatch, { backgroundColor: colorKit.HEX(colour) }]}
        />
        <NumberField
          label={t("images.left")}
          value={point.x}
          min={0}
          max={image.width - 1}
          onChange={(x) => goTo({ x })}
        />
        <NumberField
          label={t("images.top")}
          value={point.y}
          min={0}
          max={image.height - 1}
          onChange={(y) => goTo({ y })}
        />
        <IconButton
          icon="magnify-minus-outline"
          label={t("images.colour.zoomOut")}
          disabled={zoom === 1}
          onPress={() => setView({ zoom: zoom / 2, around: point })}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t("images.colour.zoomIn")}
          disabled={!canZoomIn(image, zoom)}
          onPress={() => setView({ zoom: zoom * 2, around: point })}
        />
      </View>
      <ColourValues colour={colour} />
    </PictureAndControls>
  );
};

export const ColourPickerScreen = ({ route }: ScreenProps<"ColourPicker">) => {
  const { entries } = route.params;
  const { data: image, error } = useOpenTask(entries[0].path, inspect);
  return (
    <ImageScreen title="images.colour.title" entries={entries}>
      {image ? (
        <Picker entry={entries[0]} image={image} />
      ) : (
        <Pending error={error} />
      )}
    </ImageScreen>
  );
};
