import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Text } from "react-native-paper";
import { fontFamilies } from "@/assets/fonts";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { ErrorState } from "@/common/components/ErrorState";
import { Notice } from "@/common/components/Notice";
import { Spinner } from "@/common/components/Spinner";
import { formatSize } from "@/common/format";
import { attempt } from "@/common/toast/toast";
import {
  PREVIEW_BYTES,
  readTextHead,
} from "@/features/Preview/services/readTextHead";
import { openWith } from "@/files/share";
import { makeStyles } from "@/hooks/makeStyles";

const useStyles = makeStyles(({ layout }) => ({
  page: { gap: 16, padding: layout.padding + 4 },
  text: { fontFamily: fontFamilies.mono, lineHeight: 22 },
}));

/** Any file that turns out to be text, whatever its name. */
export const TextPreview = ({ path }: { path: string }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    data: head,
    error,
    refetch,
  } = useQuery({
    queryKey: ["textHead", path],
    queryFn: ({ signal }) => readTextHead(path, signal),
    gcTime: 0,
  });

  if (error)
    return <ErrorState error={error} onRetry={() => attempt(refetch)} />;
  if (head === undefined) return <Spinner />;
  if (head === null)
    return (
      <EmptyState
        icon="file-question-outline"
        title={t("preview.none")}
        message={t("preview.kinds")}
      >
        <Button
          mode="contained"
          icon="open-in-app"
          onPress={() => attempt(() => openWith(path))}
        >
          {t("preview.openElsewhere")}
        </Button>
      </EmptyState>
    );
  if (head.text === "")
    return <EmptyState icon="file-outline" title={t("preview.empty")} />;

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      {head.isCut && (
        <Notice
          message={t("preview.cut", { size: formatSize(PREVIEW_BYTES) })}
        />
      )}
      <Text selectable variant="bodyMedium" style={styles.text}>
        {head.text}
      </Text>
    </ScrollView>
  );
};
