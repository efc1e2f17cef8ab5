import type { Fill } from "@right-click/workbench/tasks/fillBackground";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StartButton } from "@/common/components/StartButton";
import { FillControls } from "@/features/Images/components/FillControls";
import { FillPreview } from "@/features/Images/components/FillPreview";
import { ImageScreen } from "@/features/Images/components/ImageScreen";
import { PictureAndControls } from "@/features/Images/components/PictureAndControls";
import { type Cutout, useCutout } from "@/features/Images/hooks/useCutout";
import type { FileEntry } from "@/files/types";
import { JobCard } from "@/jobs/components/JobCard";
import { goBack } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";
import { ServerRemedy } from "@/remote/ServerProblem";
import { startTool } from "@/tools/startTool";
import { ImageStage } from "@/viewing/ImageStage";
import { ImageView } from "@/viewing/ImageView";
import { fileSource } from "@/workbench/fileSource";
import { runTask } from "@/workbench/runTask";

const TITLE = "images.background.title";

const saveFilled = (
  entries: FileEntry[],
  cutout: Cutout,
  chosen: Fill<string>,
) =>
  startTool(entries, {
    title: TITLE,
    suffix: "-background",
    settings: chosen,
    run: async (input, signal) => {
      const fill =
        chosen.type === "image"
          ? { ...chosen, image: await fileSource(chosen.image) }
          : chosen;
      await runTask(
        "fillBackground",
        { ...input, cutout: cutout.source, fill },
        signal,
      );
    },
  });

export const BackgroundScreen = ({ route }: ScreenProps<"Background">) => {
  const { entries, folder } = route.params;
  const [{ path, name }] = entries;
  const { t } = useTranslation();
  const { job, cutout, isAbandoned } = useCutout(path);
  const [fill, setFill] = useState<Fill<string>>({ type: "none" });

  useEffect(() => {
    if (isAbandoned) goBack();
  }, [isAbandoned]);

  if (!cutout) {
    return (
      <ImageScreen title={TITLE} entries={entries}>
        <PictureAndControls picture={<ImageView path={path} />}>
          <JobCard job={job}>
            <ServerRemedy error={job?.cause} />
          </JobCard>
        </PictureAndControls>
      </ImageScreen>
    );
  }

  return (
    <ImageScreen
      title={TITLE}
      entries={entries}
      footer={
        <StartButton
          label={t("images.background.start")}
          start={() => saveFilled(entries, cutout, fill)}
        />
      }
    >
      <PictureAndControls
        picture={
          <ImageStage
            image={cutout.preview}
            label={name}
            backdrop={<FillPreview fill={fill} size={cutout.preview} />}
          />
        }
      >
        <FillControls fill={fill} folder={folder} onChange={setFill} />
      </PictureAndControls>
    </ImageScreen>
  );
};
