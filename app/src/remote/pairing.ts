import { t } from "i18next";
import { confirm } from "@/common/dialogs/confirm";
import { attempt, showToast } from "@/common/toast/toast";
import { offerInstall } from "@/install/InstallDialog";
import { useWebApp } from "@/install/webApp";
import { device } from "@/remote/device";
import { probe } from "@/remote/remoteTools";
import { loadServer, saveServer, serverSchema } from "@/remote/server";

const APP_LINK = /^rightclick:\/\/pair\/?\?(.*)$/;
const WEB_LINK = /^(https?:[^#?]*)#pair\?(.*)$/;
const TRUST_PAGE = /^http:\/\/([^/]+)\/trust\/?$/;

/** The code of `--phone` opens its trust page. The API is on HTTPS, where a web app came from. */
const serverBehind = (page: string) => {
  const host = TRUST_PAGE.exec(page)?.[1];
  return host ? device.defaultAddress || `https://${host}` : page;
};

const fieldsOf = (link: string) => {
  const web = WEB_LINK.exec(link);
  const query = web?.[2] ?? APP_LINK.exec(link)?.[1];
  if (query === undefined) return null;
  const params = new URLSearchParams(query);
  return {
    address: web ? serverBehind(web[1]) : params.get("address"),
    token: params.get("token"),
  };
};

export const isPairingLink = (text: string) => fieldsOf(text) !== null;

/**
 * Anyone can send a link, so nothing is called until the user agrees, and
 * nothing is saved until the server takes the token. False if they decline.
 */
export const pairFromLink = async (link: string) => {
  const server = serverSchema.safeParse(fieldsOf(link)).data;
  if (!server?.address) throw new Error(t("remote.pairing.badLink"));
  const isAgreed = await confirm({
    title: t("remote.pairing.title"),
    message: t("remote.pairing.message", { address: server.address }),
    confirmLabel: t("remote.pairing.confirm"),
  });
  if (!isAgreed) return false;
  const { engine } = await probe(server);
  await saveServer(server);
  showToast(t(`remote.connected.${engine}`));
  return true;
};

export const offerPairedInstall = async () => {
  const { address, token } = await loadServer();
  await offerInstall(`${address}/#pair?${new URLSearchParams({ token })}`);
};

const followLink = async (link: string) => {
  if (!isPairingLink(link)) return;
  device.forgetLink();
  const isPaired = await pairFromLink(link);
  // Over plain HTTP, this is the computer that runs the server.
  if (isPaired && link.startsWith("https:") && useWebApp.getState().canInstall)
    await offerPairedInstall();
};

export const listenForPairing = () =>
  device.onLink((link) => attempt(() => followLink(link)));
