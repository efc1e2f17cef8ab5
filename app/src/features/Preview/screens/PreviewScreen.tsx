import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { Button } from "@/common/components/Button";
import { IconButton } from "@/common/components/IconButton";
import { Screen } from "@/common/components/Screen";
import { Stepper } from "@/common/components/Stepper";
import { describeEntry } from "@/common/format";
import { anchorOf } from "@/common/sheet/anchorOf";
import { openSheet } from "@/common/sheet/sheetStore";
import { useIsInFront } from "@/common/useIsInFront";
import { ImagePreview } from "@/features/Preview/components/ImagePreview";
import { TextPreview } from "@/features/Preview/components/TextPreview";
import { useShownFile } from "@/features/Preview/hooks/useShownFile";
import { kindOf } from "@/files/fileKinds";
import { selectionOf } from "@/files/selection";
import { useShortcuts } from "@/hooks/useShortcuts";
import { menuSheet } from "@/menu/menuSheet";
import { goBack } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";
import { isReadable, useHasBeenRead } from "@/text/reading/selection";
import { FileResult } from "@/text/result/components/FileResult";
import { leaveResult } from "@/text/result/services/leaving";
import { PagesView } from "@/viewing/PagesView";
import { PdfView } from "@/viewing/PdfView";
import { rememberPassword } from "@/workbench/pdfSource";

/**
 * The last choice of Text holds for every file that has been read, and others
 * wait to be asked. Before any choice, it is on for pictures.
 */
const useWantsText = create<boolean | null>(() => null);

export const PreviewScreen = ({
  route: { params },
}: ScreenProps<"Preview">) => {
  const { t } = useTranslation();
  const { entry, ...files } = useShownFile(
    params.entry,
    params.siblings ?? [params.entry],
  );
  const path = entry?.path ?? "";
  const [askedFor, setAskedFor] = useState<string>();
  const isRead = useHasBeenRead(entry);
  const wantsText = useWantsText() ?? (entry && kindOf(entry) === "image");
  const isTextOn = wantsText && (isRead || askedFor === path);
  const run = {
    ...files,
    step: (by: number) => leaveResult(path, () => files.step(by)),
  };
  const shouldClose = useIsFocused() && !entry;
  useShortcuts(useIsInFront(), {
    Escape: goBack,
    ArrowLeft: () => run.step(-1),
    ArrowRight: () => run.step(1),
  });

  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);

  useEffect(() => rememberPassword(path), [path]);

  if (!entry) return null;

  const toggleText = () =>
    leaveResult(path, () => {
      setAskedFor(path);
      useWantsText.setState(!isTextOn, true);
    });

  const renderViewer = () => {
    const kind = kindOf(entry);
    if (kind === "pdf") return <PdfView key={path} path={path} />;
    if (kind !== "image") return <TextPreview key={path} path={path} />;
    const picture = (
      <ImagePreview key={path} entry={entry} onSwipe={run.step} />
    );
    return /\.tiff?$/i.test(path) ? (
      <PagesView key={path} path={path} single={picture} />
    ) : (
      picture
    );
  };

  return (
    <Screen
      title={entry.name}
      subtitle={describeEntry(entry)}
      scrolls={false}
      isWide
      actions={
        <>
          {isReadable(entry) && (
            <Button
              compact
              icon="text-recognition"
              mode={isTextOn ? "contained-tonal" : "text"}
              accessibilityLabel={t(isTextOn ? "preview.hideText" : "ocr.text")}
              onPress={toggleText}
            >
              {t("ocr.text")}
            </Button>
          )}
          <IconButton
            icon="dots-vertical"
            label={t("menu.title")}
            onPress={(event) =>
              openSheet(
                menuSheet({ selection: selectionOf([entry]) }, anchorOf(event)),
              )
            }
          />
        </>
      }
    >
      {isTextOn ? (
        <FileResult
          isInPreview
          key={path}
          path={path}
          sending="unread"
          run={run}
        />
      ) : (
        <>
          {renderViewer()}
          {run.count > 1 && <Stepper {...run} />}
        </>
      )}
    </Screen>
  );
};
