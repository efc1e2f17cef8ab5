import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { IconButton } from "@/common/components/IconButton";
import { Screen } from "@/common/components/Screen";
import { useDiscardGuard } from "@/common/dialogs/useDiscardGuard";
import { describeSaved } from "@/common/format";
import { showToast } from "@/common/toast/toast";
import { CornerFrame } from "@/features/Scan/components/CornerFrame";
import { PageStrip } from "@/features/Scan/components/PageStrip";
import { PageTools } from "@/features/Scan/components/PageTools";
import { usePhotoCleanup } from "@/features/Scan/hooks/usePhotoCleanup";
import { useScanPages } from "@/features/Scan/hooks/useScanPages";
import { choosePhotos } from "@/features/Scan/services/photos";
import { takePhoto } from "@/files/camera";
import { prepareSaving } from "@/features/Scan/services/saveScan";
import { useScanStyles } from "@/features/Scan/styles/useScanStyles";
import { JobCard } from "@/jobs/components/JobCard";
import { dismissJob } from "@/jobs/jobs";
import { useJobRunner } from "@/jobs/useJobRunner";
import type { ScreenProps } from "@/navigation/screenParams";
import { isRemoteError } from "@/remote/errors";
import { ServerRemedy } from "@/remote/ServerProblem";
import { ImageStage } from "@/viewing/ImageStage";

export const ScanScreen = ({ route }: ScreenProps<"Scan">) => {
  const { t } = useTranslation();
  const styles = useScanStyles();
  const scan = useScanPages();
  const { pages, current, capture, isCapturing } = scan;
  const { job, result, isBusy, start } = useJobRunner<string>();
  const leave = useEffectEvent(useDiscardGuard(pages.length > 0 && !isBusy));

  usePhotoCleanup(scan.picked, job?.id);

  useEffect(() => {
    if (result) leave();
  }, [result]);

  const save = (isSearchable: boolean) =>
    start({
      kind: "scan",
      title: t("scan.saving"),
      inputs: [],
      run: prepareSaving({ pages, folder: route.params.folder, isSearchable }),
      onDone: (path) => showToast(describeSaved([path])),
    });

  // Retry would save the pages as they were, so a change to them ends a failed job.
  const forgetFailure = useEffectEvent(
    () => job?.status === "failed" && dismissJob(job.id),
  );
  useEffect(() => void forgetFailure(), [pages]);

  const addFromPhotos = () => capture({ pick: choosePhotos });
  const cameraButton = {
    icon: "camera-outline",
    loading: isCapturing,
    onPress: () => capture({ pick: takePhoto }),
  } as const;

  if (!current)
    return (
      <Screen title={t("scan.title")}>
        <EmptyState
          icon="scan-helper"
          title={t("scan.emptyTitle")}
          message={t("scan.emptyMessage")}
        >
          <Button mode="outlined" icon="image-plus" onPress={addFromPhotos}>
            {t("scan.choose")}
          </Button>
          <Button mode="contained" {...cameraButton}>
            {t("scan.take")}
          </Button>
        </EmptyState>
      </Screen>
    );

  return (
    <Screen
      isWide
      scrolls={false}
      title={t("scan.title")}
      subtitle={t("scan.hint")}
      actions={
        <IconButton
          icon="image-plus"
          label={t("scan.choose")}
          disabled={isBusy}
          onPress={addFromPhotos}
        />
      }
      footer={
        <>
          <Button
            mode="outlined"
            style={styles.mainButton}
            disabled={isBusy}
            {...cameraButton}
          >
            {t("scan.add")}
          </Button>
          <Button
            mode="contained"
            style={styles.mainButton}
            disabled={isBusy}
            onPress={() => save(true)}
          >
            {t("scan.save")}
          </Button>
        </>
      }
    >
      <View style={styles.desk}>
        <ImageStage
          image={current.preview}
          label={t("workbench.page", { number: scan.index + 1 })}
          overlay={(scale) => (
            <CornerFrame
              corners={current.corners}
              width={current.preview.width * scale}
              height={current.preview.height * scale}
              onChange={(corners) =>
                !isBusy && scan.setCorners(current, corners)
              }
            />
          )}
        />
      </View>
      {!isBusy && <PageTools scan={scan} page={current} />}
      <PageStrip scan={scan} />
      <View style={job && styles.job}>
        <JobCard job={job}>
          <ServerRemedy error={job?.cause} />
          {isRemoteError(job?.cause) && (
            <Button mode="outlined" onPress={() => save(false)}>
              {t("scan.saveWithoutText")}
            </Button>
          )}
        </JobCard>
      </View>
    </Screen>
  );
};
