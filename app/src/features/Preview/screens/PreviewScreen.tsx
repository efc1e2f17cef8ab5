import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { goBack, type ScreenProps } from "@/app/navigation";
import { IconButton } from "@/common/components/IconButton";
import { Screen } from "@/common/components/Screen";
import { kindOf } from "@/common/fileKinds";
import { describeEntry } from "@/common/format";
import { anchorOf } from "@/common/sheet/anchorOf";
import { openSheet } from "@/common/sheet/sheetStore";
import { menuSheet } from "@/features/ActionMenu/services/menuSheet";
import { selectionOf } from "@/features/Browser/services/selections";
import { ImagePreview } from "@/features/Preview/components/ImagePreview";
import { Stepper } from "@/features/Preview/components/Stepper";
import { TextPreview } from "@/features/Preview/components/TextPreview";
import { useShownFile } from "@/features/Preview/hooks/useShownFile";
import type { FileEntry } from "@/files/types";
import { useIsInFront } from "@/hooks/useIsInFront";
import { useShortcuts } from "@/hooks/useShortcuts";
import { PdfView } from "@/workbench/components/PdfView";

interface PreviewParams {
  entry: FileEntry;
  /** The files that can be stepped through, this one among them. */
  siblings?: FileEntry[];
}

export const PreviewScreen = ({
  route: { params },
}: ScreenProps<PreviewParams>) => {
  const { t } = useTranslation();
  const { entry, ...run } = useShownFile(
    params.entry,
    params.siblings ?? [params.entry],
  );
  const shouldClose = useIsFocused() && !entry;
  useShortcuts(useIsInFront(), {
    Escape: goBack,
    ArrowLeft: () => run.step(-1),
    ArrowRight: () => run.step(1),
  });

  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);

  if (!entry) return null;

  const renderViewer = () => {
    const { path } = entry;
    const kind = kindOf(entry);
    if (kind === "image")
      return <ImagePreview key={path} entry={entry} onSwipe={run.step} />;
    const Viewer = kind === "pdf" ? PdfView : TextPreview;
    return <Viewer key={path} path={path} />;
  };

  return (
    <Screen
      title={entry.name}
      subtitle={describeEntry(entry)}
      scrolls={false}
      isWide
      actions={
        <IconButton
          icon="dots-vertical"
          label={t("menu.title")}
          onPress={(event) =>
            openSheet(
              menuSheet({ selection: selectionOf([entry]) }, anchorOf(event)),
            )
          }
        />
      }
    >
      {renderViewer()}
      {run.count > 1 && <Stepper {...run} />}
    </Screen>
  );
};
