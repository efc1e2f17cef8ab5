import { useTranslation } from "react-i18next";
import { describeSelection } from "@/actions/describeSelection";
import type { Selection } from "@/actions/types";
import { backToBrowser, type ScreenProps } from "@/app/navigation";
import { Choices } from "@/common/components/Choices";
import { Screen } from "@/common/components/Screen";
import { attempt } from "@/common/toast/toast";
import {
  type FolderIconId,
  folderIconOf,
  folderIcons,
} from "@/features/FolderIcon/services/folderIcons";
import { setFolderIcon } from "@/files/marks";

const ICON_IDS = Object.keys(folderIcons) as FolderIconId[];

export const FolderIconScreen = ({ route }: ScreenProps<Selection>) => {
  const { t } = useTranslation();
  const { entries } = route.params;

  const apply = async (iconId: string | null) => {
    for (const { path } of entries) await setFolderIcon(path, iconId);
    backToBrowser();
  };

  return (
    <Screen title={t("folderIcon.title")} subtitle={describeSelection(entries)}>
      <Choices<string | null>
        label={t("folderIcon.choose")}
        options={[null, ...ICON_IDS].map((value) => ({
          value,
          label: t(`folderIcon.icons.${value ?? "none"}`),
          icon: folderIconOf(value),
        }))}
        value={entries[0].iconId}
        onChange={(iconId) => attempt(() => apply(iconId))}
      />
    </Screen>
  );
};
