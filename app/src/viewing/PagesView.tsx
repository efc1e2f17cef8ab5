import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Image, PixelRatio, View } from "react-native";
import { Pending } from "@/common/components/Pending";
import { makeStyles } from "@/hooks/makeStyles";
import { pdfSource } from "@/workbench/pdfSource";
import { openTask, type TaskResult } from "@/workbench/runTask";
import { useOpenTask } from "@/workbench/useOpenTask";

interface PageProps {
  path: string;
  file: TaskResult<"openPagedFile">;
  number: number;
  width: number;
  /** The shapes of the pages drawn so far, so that the list does not jump. */
  ratios: Map<number, number>;
}

const MAX_PAGE_WIDTH = 900;
const A4_RATIO = Math.SQRT1_2;

const useStyles = makeStyles(({ colors }) => ({
  pages: { gap: 12, alignItems: "center" },
  page: { borderWidth: 1, borderColor: colors.outlineVariant },
  picture: { flex: 1 },
}));

const openFile = async (path: string, signal: AbortSignal) =>
  openTask("openPagedFile", { source: await pdfSource(path) }, signal);

const Page = ({ path, file, number, width, ratios }: PageProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const pixels = PixelRatio.getPixelSizeForLayoutSize(width) ** 2 / A4_RATIO;
  const { data: picture, error } = useQuery({
    queryKey: ["shownPage", path, number, pixels],
    queryFn: async () => {
      const drawn = await file.show(number, pixels, 0);
      ratios.set(number, drawn.width / drawn.height);
      return drawn;
    },
    placeholderData: (previous) => previous,
    gcTime: 0,
  });
  const aspectRatio = ratios.get(number) ?? ratios.get(1) ?? A4_RATIO;
  return (
    <View style={[styles.page, { width, aspectRatio }]}>
      {picture ? (
        <Image
          aria-label={t("workbench.page", { number })}
          source={{ uri: picture.uri }}
          style={styles.picture}
        />
      ) : (
        <Pending error={error} />
      )}
    </View>
  );
};

/** Fills its parent with the pages of a PDF or a TIFF. `single` shows a file of one page instead. */
export const PagesView = ({
  path,
  single,
}: {
  path: string;
  single?: ReactNode;
}) => {
  const styles = useStyles();
  const { data: file, error } = useOpenTask(path, openFile);
  const [width, setWidth] = useState(0);
  const [ratios] = useState(() => new Map<number, number>());
  if (!file) return <Pending error={error} />;
  if (single && file.pageCount === 1) return single;
  return (
    <FlatList
      tabIndex={0}
      data={Array.from({ length: width ? file.pageCount : 0 })}
      initialNumToRender={2}
      windowSize={5}
      contentContainerStyle={styles.pages}
      onContentSizeChange={(room) => {
        // A screen that another covers has no width.
        if (room) setWidth(Math.min(room, MAX_PAGE_WIDTH));
      }}
      renderItem={({ index }) => (
        <Page {...{ path, file, width, ratios }} number={index + 1} />
      )}
    />
  );
};
