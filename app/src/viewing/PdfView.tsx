import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import Pdf from "react-native-pdf";
import { Pending } from "@/common/components/Pending";
import { attempt } from "@/common/toast/toast";
import { nameOf } from "@/files/paths";
import { useFileUri } from "@/files/useFileUri";
import { makeStyles } from "@/hooks/makeStyles";
import { askPdfPassword } from "@/workbench/pdfSource";

type Attempt = { count: number; password?: string; failure?: string };

const useStyles = makeStyles(({ colors }) => ({
  pdf: { flex: 1, backgroundColor: colors.background },
}));

/** The viewer decodes a URI before it hands it on, and Android and iOS each decode it again. */
const escapeForViewer = (uri: string) =>
  Platform.OS === "android"
    ? encodeURIComponent(uri)
    : uri.replaceAll("%", "%25");

const Document = ({ uri, path }: { uri: string; path: string }) => {
  const name = nameOf(path);
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ count, password, failure }, setAttempt] = useState<Attempt>({
    count: 0,
  });

  const recover = async (error: object) => {
    if (!/password/i.test(String(error))) {
      const failure = t("workbench.errors.unreadablePdf", { name });
      return setAttempt({ count, failure });
    }
    const password = await askPdfPassword(path, count > 0);
    setAttempt(
      password === null
        ? { count, failure: t("workbench.errors.passwordNeeded", { name }) }
        : { count: count + 1, password },
    );
  };

  if (failure) return <Pending error={failure} />;
  return (
    <Pdf
      key={count}
      source={{ uri: escapeForViewer(uri) }}
      password={password}
      trustAllCerts={false}
      style={styles.pdf}
      onError={(error) => attempt(() => recover(error))}
    />
  );
};

/** Fills its parent with a PDF's pages, asking for a password if it has one. */
export const PdfView = ({ path }: { path: string }) => {
  const { uri, error } = useFileUri(path);
  if (!uri) return <Pending error={error} />;
  return <Document key={uri} uri={uri} path={path} />;
};
