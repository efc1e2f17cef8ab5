import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Image, PixelRatio, View } from "react-native";
import { Pending } from "@/common/components/Pending";
import { makeStyles } from "@/hooks/makeStyles";
import { pdfSource } from "@/workbench/pdfSource";
import { openTask, type TaskResult } from "@/workbench/runTask";
import { useOpenTask } from "@/workbench/useOpenTask";

interface PageProps {
  path: string;
  pdf: TaskResult<"openPdfPages">;
  number: number;
  width: number;
}

const MAX_PAGE_WIDTH = 900;

const useStyles = makeStyles(({ colors }) => ({
  pages: { gap: 12, alignItems: "center" },
  page: { borderWidth: 1, borderColor: colors.outlineVariant },
  picture: { flex: 1 },
}));

const openPages = async (path: string, signal: AbortSignal) =>
  openTask("openPdfPages", { source: await pdfSource(path) }, signal);

const Page = ({ path, pdf, number, width }: PageProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const pixels = PixelRatio.getPixelSizeForLayoutSize(width);
  const { data: uri, error } = useQuery({
    queryKey: ["pdfPage", path, number, pixels],
    queryFn: () => pdf.render(number, pixels),
    placeholderData: (previous) => previous,
    gcTime: 0,
  });
  const size = pdf.sizes[number - 1];
  return (
    <View
      style={[styles.page, { width, aspectRatio: size.width / size.height }]}
    >
      {uri ? (
        <Image
          aria-label={t("workbench.page", { number })}
          source={{ uri }}
          style={styles.picture}
        />
      ) : (
        <Pending error={error} />
      )}
    </View>
  );
};

/** Fills its parent with a PDF's pages, asking for a password if it has one. */
export const PdfView = ({ path }: { path: string }) => {
  const styles = useStyles();
  const { data: pdf, error } = useOpenTask(path, openPages);
  const [width, setWidth] = useState(0);
  if (!pdf) return <Pending error={error} />;
  return (
    <FlatList
      tabIndex={0}
      data={width ? pdf.sizes : []}
      initialNumToRender={2}
      windowSize={5}
      contentContainerStyle={styles.pages}
      onContentSizeChange={(room) => {
        // A screen that another covers has no width.
        if (room) setWidth(Math.min(room, MAX_PAGE_WIDTH));
      }}
      renderItem={({ index }) => (
        <Page path={path} pdf={pdf} number={index + 1} width={width} />
      )}
    />
  );
};
