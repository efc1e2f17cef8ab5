import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/common/components/IconButton";
import { Screen } from "@/common/components/Screen";
import { describeEntry } from "@/common/format";
import { anchorOf } from "@/common/sheet/anchorOf";
import { openSheet } from "@/common/sheet/sheetStore";
import { useIsInFront } from "@/common/useIsInFront";
import { ImagePreview } from "@/features/Preview/components/ImagePreview";
import { Stepper } from "@/features/Preview/components/Stepper";
import { TextPreview } from "@/features/Preview/components/TextPreview";
import { useShownFile } from "@/features/Preview/hooks/useShownFile";
import { kindOf } from "@/files/fileKinds";
import { selectionOf } from "@/files/selection";
import { useShortcuts } from "@/hooks/useShortcuts";
import { menuSheet } from "@/menu/menuSheet";
import { goBack } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";
import { PdfView } from "@/viewing/PdfView";

export const PreviewScreen = ({
  route: { params },
}: ScreenProps<"Preview">) => {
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
