import type { PageLayout } from "@right-click/common/page/layout";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Image } from "react-native-svg";
import { useStore } from "zustand";
import { Button } from "@/common/components/Button";
import { IconButton } from "@/common/components/IconButton";
import { TextField } from "@/common/components/TextField";
import { attempt, showToast, showUndoToast } from "@/common/toast/toast";
import { useToastClearance } from "@/common/toast/useToastClearance";
import { CARD_RADIUS } from "@/context/breakpoints";
import { makeStyles } from "@/hooks/makeStyles";
import { copyAndQuote } from "@/text/reading/clipboard";
import { outlinesOf, viewBoxAround } from "@/text/reading/pageGeometry";
import { countDoubts } from "@/text/reading/reading";
import { Veil } from "@/text/result/components/page/Boxes";
import { usePagePicture } from "@/text/result/hooks/usePagePicture";
import type { Focus, ResultView } from "@/text/result/services/resultView";
import { restoreWords, retype, textIn } from "@/text/result/services/retype";
import { inks } from "@/text/result/styles/inks";

interface EditorProps {
  view: ResultView;
  focus: Focus;
  page: PageLayout;
  uri?: string;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    position: "absolute",
    start: 0,
    end: 0,
    bottom: 0,
    gap: 10,
    padding: 12,
    borderTopStartRadius: CARD_RADIUS,
    borderTopEndRadius: CARD_RADIUS,
    backgroundColor: colors.elevation.level3,
    boxShadow: "0 -4px 24px rgba(2, 6, 23, 0.2)",
  },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  crop: {
    flex: 1,
    height: 64,
    overflow: "hidden",
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: inks.paper,
  },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
  },
  copy: { marginEnd: "auto" },
}));

/** The words in focus as they are on the page. */
const Crop = ({ page, focus, uri }: Omit<EditorProps, "view">) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxes = outlinesOf(page, focus);
  return (
    <View
      accessible
      role="img"
      aria-label={t("ocr.editor.original")}
      style={styles.crop}
    >
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={viewBoxAround(boxes)}
      >
        {uri && (
          <Image
            href={{ uri }}
            width={page.width}
            height={page.height}
            preserveAspectRatio="none"
          />
        )}
        <Veil
          boxes={boxes}
          ink={inks.paper}
          opacity={0.72}
          width={page.width}
          height={page.height}
        />
      </Svg>
    </View>
  );
};

const Editor = ({ view, focus, page, uri }: EditorProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useStore(view.reading.state, countDoubts);
  const isDoubt = focus.kind === "doubt";
  const [draft, setDraft] = useState<{ focus: Focus; text: string }>();
  const text = draft?.focus === focus ? draft.text : textIn(page, focus);
  const unsaved = useRef<string>(undefined);

  const liftToasts = useToastClearance(true);

  const save = useCallback(
    async (typed = unsaved.current) => {
      unsaved.current = undefined;
      if (typed === undefined) return;
      const { editPage } = view.reading;
      await editPage(focus.pageNumber, (before) => {
        const undo = () =>
          editPage(focus.pageNumber, (now) => restoreWords(now, before, focus));
        if (typed !== textIn(before, focus))
          showUndoToast(
            t(typed.trim() ? "ocr.editor.corrected" : "ocr.editor.removed"),
            undo,
          );
        return retype(before, focus, typed);
      });
    },
    [view, focus, t],
  );

  const discard = () => {
    unsaved.current = undefined;
    view.clearFocus();
  };

  // What was typed is kept when the user moves on. Only Cancel throws it away.
  useEffect(() => () => attempt(save), [save]);

  const goOn = async (accepted?: string) => {
    await save(accepted);
    if (!isDoubt) return view.clearFocus();
    if (!(await view.focusNextDoubt())) showToast(t("ocr.editor.allChecked"));
  };
  const accept = () => attempt(() => goOn(isDoubt ? text : undefined));

  return (
    <View
      role="group"
      aria-label={t("ocr.editor.title")}
      style={styles.card}
      onLayout={liftToasts}
    >
      <View style={styles.row}>
        <Crop page={page} focus={focus} uri={uri} />
        <IconButton icon="close" label={t("common.cancel")} onPress={discard} />
      </View>
      <TextField
        label={
          isDoubt
            ? t(textIn(page, focus) ? "ocr.editor.doubt" : "ocr.editor.gap", {
                count,
              })
            : t("ocr.editor.line")
        }
        value={text}
        enterKeyHint="done"
        blurOnSubmit={false}
        onChangeText={(typed) => {
          unsaved.current = typed;
          view.reading.noteEdit();
          setDraft({ focus, text: typed });
        }}
        onSubmitEditing={accept}
      />
      <View style={styles.buttons}>
        <Button
          icon="content-copy"
          style={styles.copy}
          onPress={() => attempt(() => copyAndQuote(text))}
        >
          {t("common.copy")}
        </Button>
        {isDoubt && (
          <Button mode="outlined" onPress={() => attempt(goOn)}>
            {t("ocr.editor.next")}
          </Button>
        )}
        <Button mode="contained" onPress={accept}>
          {t(isDoubt ? "ocr.editor.accept" : "common.save")}
        </Button>
      </View>
    </View>
  );
};

/** Corrects the line or the doubtful word in focus, beside a crop of the original. */
export const WordEditor = ({
  view,
  focus,
}: Pick<EditorProps, "view" | "focus">) => {
  const { page, picture, sharpUri } = usePagePicture(
    view.reading,
    focus.pageNumber,
    true,
  );
  return (
    page && (
      <Editor
        view={view}
        focus={focus}
        page={page}
        uri={sharpUri ?? picture?.uri}
      />
    )
  );
};
