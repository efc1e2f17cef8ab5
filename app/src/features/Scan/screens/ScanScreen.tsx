import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { IconButton } from "@/common/components/IconButton";
import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { TextField } from "@/common/components/TextField";
import { useDiscardGuard } from "@/common/dialogs/useDiscardGuard";
import { Looks } from "@/features/Scan/components/Looks";
import { PageStage } from "@/features/Scan/components/PageStage";
import { PageStrip } from "@/features/Scan/components/PageStrip";
import { PageTools } from "@/features/Scan/components/PageTools";
import { useScanPages } from "@/features/Scan/hooks/useScanPages";
import { dropPages } from "@/features/Scan/services/draft";
import { choosePhotos } from "@/features/Scan/services/photos";
import {
  forgetFailedSave,
  startSaving,
  useSavingJob,
} from "@/features/Scan/services/saveScan";
import { suggestName } from "@/features/Scan/services/suggestName";
import { useScanStyles } from "@/features/Scan/styles/useScanStyles";
import { takePhoto } from "@/files/camera";
import { nameProblem } from "@/files/names";
import { messageOf } from "@/i18n/messageOf";
import { JobCard } from "@/jobs/components/JobCard";
import { isActive } from "@/jobs/jobs";
import type { ScreenProps } from "@/navigation/screenParams";
import { ServerRemedy } from "@/remote/ServerProblem";

export const ScanScreen = ({ route }: ScreenProps<"Scan">) => {
  const { t } = useTranslation();
  const styles = useScanStyles();
  const navigation = useNavigation();
  const { folder } = route.params;
  const scan = useScanPages(folder);
  const { pages, current, capture, isCapturing } = scan;
  const [isCropping, setCropping] = useState(false);
  const [typedName, setTypedName] = useState<string>();
  const job = useSavingJob();
  const isBusy = job !== undefined && isActive(job);
  const leave = useDiscardGuard(
    pages.length > 0 && !isBusy,
    t("scan.discarding"),
    () => {
      forgetFailedSave();
      return dropPages(pages.map(({ page }) => page));
    },
  );

  const badName = typedName ? nameProblem(typedName) : null;
  const save = () =>
    startSaving(folder, typedName, () => navigation.isFocused() && leave());
  const uncleaned = pages.filter(({ result }) => result.data?.problem);
  const problem = uncleaned[0]?.result.data?.problem;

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
      subtitle={isCropping ? t("scan.hint") : undefined}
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
            disabled={isBusy || isCapturing || badName !== null}
            onPress={save}
          >
            {t("scan.save")}
          </Button>
        </>
      }
    >
      <View style={styles.panes}>
        <PageStage {...current} isCropping={isCropping && !isBusy} />
        <ScrollView style={styles.controls} keyboardShouldPersistTaps="handled">
          <View style={job && styles.note}>
            <JobCard job={job} />
          </View>
          {problem && !isCropping && (
            <View style={styles.note}>
              <Notice
                tone="warning"
                message={t("scan.onlyCropped", { reason: problem.message })}
              >
                <ServerRemedy error={problem} />
                <Button
                  mode="outlined"
                  loading={uncleaned.some(({ result }) => result.isFetching)}
                  onPress={() =>
                    uncleaned.forEach(({ result }) => void result.refetch())
                  }
                >
                  {t("common.retry")}
                </Button>
              </Notice>
            </View>
          )}
          {!isBusy && !isCropping && !problem && <Looks chosen={scan.look} />}
          {!isBusy && (
            <PageTools
              scan={scan}
              shown={current}
              isCropping={isCropping}
              setCropping={setCropping}
            />
          )}
          {pages.length > 1 && <PageStrip scan={scan} />}
          {!isCropping && (
            <TextField
              label={t("scan.name")}
              value={typedName ?? suggestName(pages[0].result.data?.layouts[0])}
              error={badName ? messageOf(badName) : undefined}
              editable={!isBusy}
              style={styles.name}
              onChangeText={setTypedName}
            />
          )}
        </ScrollView>
      </View>
    </Screen>
  );
};
