import { t } from "i18next";
import { Button } from "@/common/components/Button";
import { prompt } from "@/common/dialogs/prompt";
import { attempt } from "@/common/toast/toast";
import { isPairingLink, pairFromLink } from "@/remote/pairing";
import { discardPhotos, loadPhoto, takePhoto } from "@/files/camera";
import { runTask } from "@/workbench/runTask";

const scanLink = async () => {
  const photos = await takePhoto();
  if (photos.length === 0) return null;
  const source = await loadPhoto(photos[0]).finally(() =>
    discardPhotos(photos),
  );
  const codes = await runTask("readCodes", { source });
  const link = codes.map(({ text }) => text).find(isPairingLink);
  if (!link) throw new Error(t("remote.pairing.noCode"));
  return link;
};

const askForLink = () =>
  prompt({
    title: t("remote.pairing.paste"),
    label: t("remote.pairing.link"),
    submit: (text) => {
      if (!isPairingLink(text.trim()))
        throw new Error(t("remote.pairing.badLink"));
    },
  });

/** The two ways to pair from inside the app. */
export const PairButtons = ({ onPaired }: { onPaired: () => void }) => {
  const pairBy = (getLink: () => Promise<string | null>) => () =>
    attempt(async () => {
      const link = await getLink();
      if (link && (await pairFromLink(link.trim()))) onPaired();
    });
  return (
    <>
      <Button mode="outlined" icon="qrcode-scan" onPress={pairBy(scanLink)}>
        {t("remote.pairing.scan")}
      </Button>
      <Button mode="outlined" icon="content-paste" onPress={pairBy(askForLink)}>
        {t("remote.pairing.paste")}
      </Button>
    </>
  );
};
