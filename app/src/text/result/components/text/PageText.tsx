import { areStacked } from "@right-click/common/export/text";
import type { PageLayout } from "@right-click/common/page/layout";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { Button } from "@/common/components/Button";
import { Notice } from "@/common/components/Notice";
import { attempt } from "@/common/toast/toast";
import { readAgain } from "@/text/result/components/ReadAgainDialog";
import { BlockText } from "@/text/result/components/text/BlockText";
import { PageCodes } from "@/text/result/components/text/PageCodes";
import { usePage } from "@/text/result/hooks/usePage";
import type { Reveal } from "@/text/result/hooks/useTextScroll";
import { markWords } from "@/text/result/services/marks";
import type { ResultView } from "@/text/result/services/resultView";
import { useTextStyles } from "@/text/result/styles/useTextStyles";

interface PageTextProps {
  view: ResultView;
  number: number;
  reveal: Reveal;
}

const BONE_WIDTHS = ["45%", "100%", "94%", "98%", "62%"] as const;

/** Stands where text is still to come. */
const Skeleton = () => {
  const styles = useTextStyles();
  return BONE_WIDTHS.map((width) => (
    <View key={width} style={[styles.bone, { width }]} />
  ));
};

const Blocks = ({
  view,
  page,
  reveal,
}: Omit<PageTextProps, "number"> & { page: PageLayout }) => {
  const query = useStore(view.state, (state) => state.query ?? "");
  const focus = useStore(view.state, (state) =>
    state.focus?.pageNumber === page.number ? state.focus : null,
  );
  const marksOf = useMemo(() => markWords(page, query), [page, query]);
  return page.blocks.map((block, at) => (
    <BlockText
      key={at}
      {...{ page, block, reveal, focus, marksOf }}
      isStacked={areStacked(page.blocks[at - 1], block)}
      onChoose={(kind, range) =>
        view.focusOn({ kind, pageNumber: page.number, ...range })
      }
    />
  ));
};

const Contents = ({ view, number, reveal }: PageTextProps) => {
  const { t } = useTranslation();
  const styles = useTextStyles();
  const { summary, page, error } = usePage(view.reading, number);
  if (error) return <Notice tone="error" message={error.message} />;
  if (!summary) return <Skeleton />;
  if (!page) return <Text style={styles.body}>{summary.text}</Text>;

  const { failure } = page;
  return (
    <>
      {(failure || !summary.text) && (
        <Notice
          tone={failure ? "warning" : "info"}
          message={
            failure
              ? t("ocr.page.unread", { reason: failure.message })
              : t("ocr.page.noText")
          }
        >
          <Button
            onPress={() => attempt(() => readAgain(view.reading, number))}
          >
            {t("ocr.again.title")}
          </Button>
        </Notice>
      )}
      <Blocks view={view} page={page} reveal={reveal} />
      <PageCodes reading={view.reading} number={number} />
    </>
  );
};

const Page = (props: PageTextProps) => {
  const { t } = useTranslation();
  const styles = useTextStyles();
  const isOneOfMany = useStore(
    props.view.reading.state,
    ({ summaries }) => summaries.length > 1,
  );
  return (
    <View style={styles.page}>
      {isOneOfMany && (
        <View style={styles.pageTitle}>
          <Text
            role="heading"
            aria-level={2}
            variant="labelMedium"
            style={styles.quiet}
          >
            {t("workbench.page", { number: props.number })}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      <Contents {...props} />
    </View>
  );
};

export const PageText = memo(Page);
