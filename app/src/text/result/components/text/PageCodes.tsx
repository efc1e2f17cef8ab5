import { useQuery } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { t } from "i18next";
import { View } from "react-native";
import { IconButton } from "@/common/components/IconButton";
import { Row } from "@/common/components/Row";
import { confirm } from "@/common/dialogs/confirm";
import { attempt } from "@/common/toast/toast";
import { copyAndQuote } from "@/text/reading/clipboard";
import { findCodes } from "@/text/reading/codes";
import type { Reading } from "@/text/reading/reading";
import { drawInTurn } from "@/text/result/hooks/usePagePicture";
import { SAFE_LINK } from "@/text/result/services/links";
import { useTextStyles } from "@/text/result/styles/useTextStyles";

const LONGEST_SHOWN = 120;
/** The page's picture is drawn first, and a page that only scrolls by is not searched. */
const HEAD_START_MS = 500;

const askToOpen = async (address: string) => {
  const isAgreed = await confirm({
    title: t("ocr.codes.openTitle"),
    message: address,
    confirmLabel: t("ocr.codes.open"),
  });
  if (isAgreed) await openURL(address);
};

/** The QR codes and barcodes on a page, found on the device. A tap copies one. */
export const PageCodes = ({
  reading,
  number,
}: {
  reading: Reading;
  number: number;
}) => {
  const styles = useTextStyles();
  const { data: codes = [] } = useQuery({
    queryKey: ["ocrCodes", reading.id, number],
    queryFn: async ({ signal }) => {
      await reading.open();
      await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
      return drawInTurn(signal, () => findCodes(reading, number), -1);
    },
    staleTime: Infinity,
    gcTime: reading.state.getState().password === undefined ? undefined : 0,
  });
  if (codes.length === 0) return null;

  return (
    <View style={styles.table}>
      {codes.map(({ text, format }) => (
        <Row
          key={text}
          icon={format.includes("QR") ? "qrcode" : "barcode"}
          title={
            text.length > LONGEST_SHOWN
              ? `${text.slice(0, LONGEST_SHOWN)}…`
              : text
          }
          description={t(
            format.includes("QR") ? "ocr.codes.qr" : "ocr.codes.bar",
            { format },
          )}
          onPress={() => attempt(() => copyAndQuote(text))}
          actions={
            SAFE_LINK.test(text) && (
              <IconButton
                icon="open-in-new"
                label={t("ocr.codes.open")}
                onPress={() => attempt(() => askToOpen(text))}
              />
            )
          }
        />
      ))}
    </View>
  );
};
