import { t } from "i18next";
import { confirm } from "@/common/dialogs/confirm";
import { attempt, showToast } from "@/common/toast/toast";
import { device } from "@/remote/device";
import { probe } from "@/remote/remoteTools";
import { saveServer, serverSchema } from "@/remote/server";

const APP_LINK = /^rightclick:\/\/pair\/?\?(.*)$/;
const WEB_LINK = /^(https?:[^#?]*)#pair\?(.*)$/;

const fieldsOf = (link: string) => {
  const web = WEB_LINK.exec(link);
  const query = web?.[2] ?? APP_LINK.exec(link)?.[1];
  if (query === undefined) return null;
  const params = new URLSearchParams(query);
  return {
    address: web?.[1] ?? params.get("address"),
    token: params.get("token"),
  };
};

/** Anyone can send a link, so nothing is saved or called until the user agrees. */
export const pairFromLink = async (link: string) => {
  const fields = fieldsOf(link);
  if (!fields) return;
  device.forgetLink();
  const server = serverSchema.safeParse(fields).data;
  if (!server?.address) throw new Error(t("remote.pairing.badLink"));
  const isAgreed = await confirm({
    title: t("remote.pairing.title"),
    message: t("remote.pairing.message", { address: server.address }),
    confirmLabel: t("remote.pairing.confirm"),
  });
  if (!isAgreed) return;
  await saveServer(server);
  showToast(t(`remote.connected.${(await probe(server)).engine}`));
};

export const listenForPairing = () =>
  device.onLink((link) => attempt(() => pairFromLink(link)));
