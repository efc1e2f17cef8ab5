import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/common/components/Button";
import { Notice } from "@/common/components/Notice";
import { attempt } from "@/common/toast/toast";
import { grantAccess, sourceName, useSources } from "@/files/sources";
import { makeStyles } from "@/hooks/makeStyles";

const useStyles = makeStyles(({ layout }) => ({
  notice: { paddingHorizontal: layout.padding, paddingBottom: 8 },
}));

/** Each source keeps its own trash, which is out of sight while its grant has lapsed. */
export const ClosedSourcesNotice = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  return useSources()
    .filter(({ access }) => access === "lapsed")
    .map((source) => (
      <View key={source.id} style={styles.notice}>
        <Notice message={t("trash.closed", { name: sourceName(source) })}>
          <Button onPress={() => attempt(() => grantAccess(source.id))}>
            {t("browser.grant.button")}
          </Button>
        </Notice>
      </View>
    ));
};
