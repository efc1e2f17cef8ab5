import { useQuery } from "@tanstack/react-query";
import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Pending } from "@/common/components/Pending";
import { attempt } from "@/common/toast/toast";
import type { Selection } from "@/files/selection";
import type { OcrOptions } from "@/navigation/screenParams";
import { pickFiles } from "@/picking/pick";
import { isReadable, readablePaths } from "@/text/reading/selection";
import { BatchResult } from "@/text/result/components/BatchResult";
import { FileResult } from "@/text/result/components/FileResult";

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
