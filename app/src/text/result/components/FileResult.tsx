import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Pending } from "@/common/components/Pending";
import type { Run } from "@/common/components/Stepper";
import { useDiscardGuard } from "@/common/dialogs/useDiscardGuard";
import { attempt } from "@/common/toast/toast";
import { useLayout } from "@/context/breakpoints";
import { kindOf } from "@/files/fileKinds";
import type { Start } from "@/navigation/screenParams";
import { ServerProblem } from "@/remote/ServerProblem";
import { holdReading } from "@/text/reading/holdReading";
import { isRead, type Reading } from "@/text/reading/reading";
import { PagePane } from "@/text/result/components/page/PagePane";
import { ReadingStatus } from "@/text/result/components/ReadingStatus";
import { ResultActions } from "@/text/result/components/ResultActions";
import { ResultToolbar } from "@/text/result/components/ResultToolbar";
import { PageCodes } from "@/text/result/components/text/PageCodes";
import { TextPane } from "@/text/result/components/text/TextPane";
import { WordEditor } from "@/text/result/components/WordEditor";
import {
  type FileJob,
  type Sending,
  useFileJob,
} from "@/text/result/hooks/useFileJob";
import { createResultView } from "@/text/result/services/resultView";
import { useResultStyles } from "@/text/result/styles/useResultStyles";
import { PdfView } from "@/viewing/PdfView";
import { useOpenTask } from "@/workbench/useOpenTask";

interface ResultProps {
  sending: Sending;
  start?: Start;
  run?: Run;
  /** It opens on the page, where a tap copies a line. */
  isInPreview?: boolean;
}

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

const Result = ({
  reading,
  sending,
  start,
  run,
  isInPreview = false,
}: ResultProps & { reading: Reading }) => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  const { isWide } = useLayout();
  const view = useMemo(
    () => createResultView(reading, isInPreview ? "page" : undefined),
    [reading, isInPreview],
  );
  const fileJob = useFileJob(reading, sending);
  useDiscardGuard(
    useStore(reading.state, (state) => Boolean(state.hasUnsavedEdits)),
    t("ocr.editor.notKept"),
  );
  const hasPages = useStore(reading.state, ({ summaries }) =>
    summaries.some((page) => isRead(page) || page?.text),
  );
  const chosenSide = useStore(view.state, (state) => state.side);
  const focus = useStore(view.state, (state) => state.focus);
  const pageNumber = useStore(view.state, (state) => state.pageNumber);
  const { isBusy, problem } = fileJob;
  const side =
    problem && !hasPages && isInPreview
      ? "text"
      : (chosenSide ?? (hasPages || problem ? "text" : "page"));
  const isTextCovered = !isWide && side === "page";

  useEffect(() => start && attempt(() => view.startAt(start)), [view, start]);

  // Until there are words to mark, phones show a PDF in the system's own viewer.
  const usesSystemViewer =
    Platform.OS !== "web" &&
    !hasPages &&
    !isBusy &&
    kindOf(reading.file) === "pdf";
  const page = usesSystemViewer ? (
    <PdfView path={reading.file.path} />
  ) : (
    <PagePane view={view} tapCopies={isInPreview} isBusy={isBusy} />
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
          {isTextCovered && (
            <View style={styles.cover}>
              {page}
              {isInPreview && (
                <ScrollView style={styles.codes}>
                  <PageCodes reading={reading} number={pageNumber} />
                </ScrollView>
              )}
            </View>
          )}
        </View>
        <ReadingStatus reading={reading} {...fileJob} />
        <ResultActions reading={reading} run={run} />
        {(focus?.kind === "line" || focus?.kind === "doubt") && (
          <WordEditor view={view} focus={focus} />
        )}
      </View>
    </View>
  );
};

/** One file's pages and their text: side by side, or on a phone one at a time. */
export const FileResult = ({
  path,
  ...props
}: ResultProps & { path: string }) => {
  const { data: reading, error } = useOpenTask(path, holdReading);
  return reading ? (
    <Result reading={reading} {...props} />
  ) : (
    <Pending error={error} />
  );
};
