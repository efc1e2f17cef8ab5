import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { kindOf } from "@/common/fileKinds";
import { attempt } from "@/common/toast/toast";
import { useLayout } from "@/context/LayoutContext";
import { PagePane } from "@/features/Ocr/components/page/PagePane";
import { ReadingStatus } from "@/features/Ocr/components/ReadingStatus";
import { ResultActions } from "@/features/Ocr/components/ResultActions";
import { ResultToolbar } from "@/features/Ocr/components/ResultToolbar";
import { TextPane } from "@/features/Ocr/components/text/TextPane";
import { WordEditor } from "@/features/Ocr/components/WordEditor";
import { type FileJob, useFileJob } from "@/features/Ocr/hooks/useFileJob";
import { usePictures } from "@/features/Ocr/hooks/usePagePicture";
import { holdReading } from "@/features/Ocr/services/holdReading";
import { isRead, type Reading } from "@/features/Ocr/services/reading";
import {
  createResultView,
  type Start,
} from "@/features/Ocr/services/resultView";
import { useResultStyles } from "@/features/Ocr/styles/useResultStyles";
import { ServerProblem } from "@/features/Server/components/ServerProblem";
import { PdfView } from "@/workbench/components/PdfView";
import { Pending } from "@/workbench/components/Pending";
import { useOpenTask } from "@/workbench/useOpenTask";

/** Takes the text's place when not one page has been read and none is on its way. */
const NothingRead = ({ job, problem, resume }: FileJob) => {
  const { t } = useTranslation();
  if (problem) return <ServerProblem error={problem} onRetry={resume} />;
  return (
    <EmptyState icon="text-recognition" title={t("ocr.notRead")}>
      {!job && (
        <Button mode="contained" onPress={resume}>
          {t("ocr.actions.extractText")}
        </Button>
      )}
    </EmptyState>
  );
};

const Result = ({ reading, start }: { reading: Reading; start?: Start }) => {
  const styles = useResultStyles();
  const { isWide } = useLayout();
  const view = useMemo(() => createResultView(reading), [reading]);
  const fileJob = useFileJob(reading);
  const pictures = usePictures(reading);
  const hasPages = useStore(reading.state, ({ summaries }) =>
    summaries.some(isRead),
  );
  const chosenSide = useStore(view.state, (state) => state.side);
  const focus = useStore(view.state, (state) => state.focus);
  const { isBusy, problem } = fileJob;
  const side = chosenSide ?? (hasPages || problem ? "text" : "page");
  const isTextCovered = !isWide && side === "page";

  useEffect(() => start && attempt(() => view.startAt(start)), [view, start]);

  // Until there are words to mark, phones show a PDF in the system's own viewer.
  const isPreview =
    Platform.OS !== "web" &&
    !hasPages &&
    !isBusy &&
    kindOf(reading.file) === "pdf";
  const page = isPreview ? (
    <PdfView path={reading.file.path} />
  ) : (
    <PagePane view={view} pictures={pictures} isBusy={isBusy} />
  );

  return (
    <View style={styles.sides}>
      {isWide && <View style={styles.side}>{page}</View>}
      <View style={styles.side}>
        <ResultToolbar view={view} side={side} />
        <View style={styles.fill}>
          <View
            collapsable={false}
            aria-hidden={isTextCovered}
            inert={isTextCovered}
            style={isTextCovered ? styles.unseen : styles.fill}
          >
            {hasPages || isBusy ? (
              <TextPane view={view} />
            ) : (
              <NothingRead {...fileJob} />
            )}
          </View>
          {isTextCovered && <View style={styles.cover}>{page}</View>}
        </View>
        <ReadingStatus reading={reading} {...fileJob} />
        <ResultActions reading={reading} />
        {focus && focus.kind !== "hit" && (
          <WordEditor view={view} focus={focus} pictures={pictures} />
        )}
      </View>
    </View>
  );
};

/** One file's pages and their text: side by side, or on a phone one at a time. */
export const FileResult = ({
  path,
  start,
}: {
  path: string;
  start?: Start;
}) => {
  const { data: reading, error } = useOpenTask(path, holdReading);
  return reading ? (
    <Result reading={reading} start={start} />
  ) : (
    <Pending error={error} />
  );
};
