import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Pending } from "@/common/components/Pending";
import { attempt } from "@/common/toast/toast";
import { statEntry } from "@/files/read";
import { type Selection, selectionOf } from "@/files/selection";
import type { OcrOptions } from "@/navigation/screenParams";
import { pickFiles } from "@/picking/pick";
import { batchById } from "@/text/reading/batch";
import { batchFor } from "@/text/reading/ocrJobs";
import { isReadable, readablePaths } from "@/text/reading/selection";
import { BatchResult } from "@/text/result/components/batch/BatchResult";
import { FileResult } from "@/text/result/components/FileResult";
import { leaveResult } from "@/text/result/services/leaving";

type Params = Selection & OcrOptions;

const findWork = async ({ entries, folder, goal = "read" }: Params) => {
  const paths = await readablePaths(entries);
  if (paths.length === 0) return {};
  if (paths.length === 1 && goal === "read") return { path: paths[0] };
  return { batch: batchFor({ paths, goal, folder, isListed: true }) };
};

export const OcrTab = (params: Params) => {
  const { t } = useTranslation();
  const navigation =
    useNavigation<NativeStackNavigationProp<{ self: Params }>>();
  const { entries, start, batchId } = params;
  const given = batchById(batchId);
  const { data: work, error } = useQuery({
    // Its own, so that a folder is listed afresh for each screen.
    queryKey: ["ocrWork", useId(), entries],
    queryFn: () => findWork(params),
    staleTime: Infinity,
    gcTime: 0,
  });

  const choose = async () => {
    const picked = await pickFiles({ accepts: isReadable, multiple: true });
    if (picked.length > 0) navigation.setParams(selectionOf(picked));
  };

  const runFrom = (path: string) => {
    const paths = given?.paths() ?? [];
    const index = paths.indexOf(path);
    const show = async (next: string) =>
      navigation.setParams(selectionOf([await statEntry(next)]));
    const step = (by: number) =>
      leaveResult(path, () => attempt(() => show(paths[index + by])));
    return { index, count: paths.length, step };
  };

  if (!work) return <Pending error={error} />;
  const { path, batch = given } = work;
  if (path)
    return (
      <FileResult
        key={path}
        path={path}
        start={start}
        sending={start ? "none" : given ? "unread" : "all"}
        run={runFrom(path)}
      />
    );
  if (batch) return <BatchResult batch={batch} />;
  return (
    <EmptyState
      icon="text-recognition"
      title={t("ocr.nothing.title")}
      message={t("ocr.nothing.message")}
    >
      <Button mode="contained" onPress={() => attempt(choose)}>
        {t("ocr.nothing.choose")}
      </Button>
    </EmptyState>
  );
};
