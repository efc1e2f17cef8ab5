import {
  ICON_PLATFORMS,
  isIconSource,
} from "@right-click/workbench/icons/platforms";
import xor from "lodash/xor";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/common/components/Notice";
import { Section } from "@/common/components/Section";
import { StartButton } from "@/common/components/StartButton";
import { SwitchRow } from "@/common/components/SwitchRow";
import { ImageScreen } from "@/features/Images/components/ImageScreen";
import { PictureAndControls } from "@/features/Images/components/PictureAndControls";
import type { ScreenProps } from "@/navigation/screenParams";
import { startTool } from "@/tools/startTool";
import { ImageView } from "@/viewing/ImageView";
import { useImagePreview } from "@/viewing/useImagePreview";
import { runTask } from "@/workbench/runTask";

export const IconSetScreen = ({ route }: ScreenProps<"IconSet">) => {
  const { entries } = route.params;
  const { t } = useTranslation();
  const { data: image } = useImagePreview(entries[0].path);
  const [platforms, setPlatforms] = useState([...ICON_PLATFORMS]);
  const isUsable = image && isIconSource(image);

  const exportIcons = () =>
    startTool(entries, {
      title: "images.icons.title",
      suffix: "-icons",
      isFolder: true,
      settings: platforms,
      run: (input, signal) =>
        runTask("makeIconSet", { ...input, platforms }, signal),
    });

  return (
    <ImageScreen
      title="images.icons.title"
      entries={entries}
      footer={
        <StartButton
          label={t("images.icons.start")}
          disabled={!isUsable || platforms.length === 0}
          start={exportIcons}
        />
      }
    >
      <PictureAndControls picture={<ImageView path={entries[0].path} />}>
        {image && !isUsable && (
          <Notice
            tone="error"
            message={t("workbench.errors.notIconSource", {
              width: image.width,
              height: image.height,
            })}
          />
        )}
        <Section title={t("images.icons.platforms")}>
          {ICON_PLATFORMS.map((platform) => (
            <SwitchRow
              key={platform}
              title={t(`images.icons.${platform}.name`)}
              description={t(`images.icons.${platform}.files`)}
              value={platforms.includes(platform)}
              onChange={() => setPlatforms(xor(platforms, [platform]))}
            />
          ))}
        </Section>
      </PictureAndControls>
    </ImageScreen>
  );
};
