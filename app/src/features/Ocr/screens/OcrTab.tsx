import { useQuery } from "@tanstack/react-query";
import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Selection } from "@/actions/types";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { attempt } from "@/common/toast/toast";
import { pickFiles } from "@/features/FilePicker/services/pick";
import { BatchResult } from "@/features/Ocr/components/BatchResult";
import { FileResult } from "@/features/Ocr/components/FileResult";
import type { Start } from "@/features/Ocr/services/resultView";
import { isReadable, readablePaths } from "@/features/Ocr/services/selection";
import type { Goal } from "@/features/Ocr/services/unfinishedJobs";
import { Pending } from "@/workbench/components/Pending";

export interface OcrOptions {
  goal?: Goal;
  start?: Start;
}

export const OcrTab = ({
  entries: selected,
  goal = "read",
  start,
}: Selection & OcrOptions) => {
  const { t } = useTranslation();
  const [entries, setEntries] = useState(selected);
  const { data: paths, error } = useQuery({
    // Its own, so that a folder is listed afresh for each screen.
    queryKey: ["readablePaths", useId(), entries],
    queryFn: () => readablePaths(entries),
    staleTime: Infinity,
    gcTime: 0,
  });

  const choose = async () => {
    const picked = await pickFiles({ accepts: isReadable, multiple: true });
    if (picked.length > 0) setEntries(picked);
  };

  if (!paths) return <Pending error={error} />;
  if (paths.length === 1 && goal === "read")
    return <FileResult path={paths[0]} start={start} />;
  if (paths.length > 0) return <BatchResult paths={paths} goal={goal} />;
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
