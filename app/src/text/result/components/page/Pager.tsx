import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { IconButton } from "@/common/components/IconButton";
import { Touchable } from "@/common/components/Touchable";
import { prompt } from "@/common/dialogs/prompt";
import { attempt } from "@/common/toast/toast";
import type { ResultView } from "@/text/result/services/resultView";
import { usePageStyles } from "@/text/result/styles/usePageStyles";

export const Pager = ({ view }: { view: ResultView }) => {
  const { t } = useTranslation();
  const styles = usePageStyles();
  const number = useStore(view.state, (state) => state.pageNumber);
  const total = useStore(
    view.reading.state,
    ({ summaries }) => summaries.length,
  );

  const askForPage = () =>
    prompt({
      title: t("ocr.page.goTo"),
      label: t("ocr.page.number", { total }),
      initialValue: String(number),
      submit: (typed) => {
        const wanted = Number(typed);
        if (!Number.isInteger(wanted) || wanted < 1 || wanted > total)
          throw new Error(t("ocr.page.noSuch", { total }));
        view.goTo(wanted);
      },
    });

  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t("ocr.page.previous")}
        disabled={number === 1}
        onPress={() => view.goTo(number - 1)}
      />
      <Touchable style={styles.pageNumber} onPress={() => attempt(askForPage)}>
        <Text variant="labelLarge" style={styles.figures}>
          {t("ocr.placeOf", { number, total })}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t("ocr.page.next")}
        disabled={number === total}
        onPress={() => view.goTo(number + 1)}
      />
    </>
  );
};
