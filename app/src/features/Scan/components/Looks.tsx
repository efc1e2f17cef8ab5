import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Chip } from "@/common/components/Chip";
import { attempt } from "@/common/toast/toast";
import { useScanStyles } from "@/features/Scan/styles/useScanStyles";
import { LOOKS, scanDraft, type ScanLook } from "@/storage/scanDraft";

export const Looks = ({ chosen }: { chosen: ScanLook }) => {
  const { t } = useTranslation();
  const styles = useScanStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("scan.look")}
      style={styles.strip}
      contentContainerStyle={styles.looks}
    >
      {LOOKS.map((look) => (
        <Chip
          key={look}
          role="radio"
          label={t(`scan.looks.${look}`)}
          isSelected={look === chosen}
          onPress={() =>
            attempt(() => scanDraft.update((draft) => ({ ...draft, look })))
          }
        />
      ))}
    </ScrollView>
  );
};
