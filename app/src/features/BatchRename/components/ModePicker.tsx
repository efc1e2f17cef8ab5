import { useTranslation } from "react-i18next";
import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { choose } from "@/common/dialogs/choose";
import { attempt } from "@/common/toast/toast";
import {
  type RenameMode,
  renameModes,
} from "@/features/BatchRename/services/renameModes";

interface ModePickerProps {
  mode: RenameMode;
  onChange: (mode: RenameMode) => void;
}

const MODES = Object.keys(renameModes) as RenameMode[];

/** One row, since nine chips would push the preview off a phone's screen. */
export const ModePicker = ({ mode, onChange }: ModePickerProps) => {
  const { t } = useTranslation();

  const pick = async () => {
    const picked = await choose({
      title: t("batchRename.mode"),
      options: MODES.map((value) => ({
        value,
        label: t(`batchRename.modes.${value}`),
      })),
    });
    if (picked) onChange(picked);
  };

  return (
    <Section title={t("batchRename.mode")}>
      <Row
        title={t(`batchRename.modes.${mode}`)}
        description={t(`batchRename.hints.${mode}`)}
        accessory={<Icon name="chevron-down" />}
        onPress={() => attempt(pick)}
      />
    </Section>
  );
};
