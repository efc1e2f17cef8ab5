import { useIsFocused } from "@react-navigation/native";
import { type ComponentType, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { goBack, type ScreenProps } from "@/app/navigation";
import { IconButton } from "@/common/components/IconButton";
import { Screen } from "@/common/components/Screen";
import { type FileKind, kindOf } from "@/common/fileKinds";
import { describeEntry } from "@/common/format";
import { anchorOf } from "@/common/sheet/anchorOf";
import { openSheet } from "@/common/sheet/sheetStore";
import { menuSheet } from "@/features/ActionMenu/services/menuSheet";
import { selectionOf } from "@/features/Browser/services/selections";
import { ImagePreview } from "@/features/Preview/components/ImagePreview";
import { TextPreview } from "@/features/Preview/components/TextPreview";
import { useFollowedEntry } from "@/features/Preview/hooks/useFollowedEntry";
import type { FileEntry } from "@/files/types";
import { useIsInFront } from "@/hooks/useIsInFront";
import { useShortcuts } from "@/hooks/useShortcuts";
import { PdfView } from "@/workbench/components/PdfView";

const viewers: Partial<Record<FileKind, ComponentType<{ path: string }>>> = {
  image: ImagePreview,
  pdf: PdfView,
};

export const PreviewScreen = ({ route }: ScreenProps<{ entry: FileEntry }>) => {
  const { t } = useTranslation();
  const entry = useFollowedEntry(route.params.entry);
  const shouldClose = useIsFocused() && !entry;
  useShortcuts(useIsInFront(), { Escape: goBack });

  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);

  if (!entry) return null;
  const Viewer = viewers[kindOf(entry)] ?? TextPreview;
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
      <Viewer path={entry.path} />
    </Screen>
  );
};
