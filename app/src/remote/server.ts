import { t } from "i18next";
import * as z from "zod";
import { device } from "@/remote/device";
import type { Server } from "@/remote/types";
import { defineValue } from "@/storage/storedValue";

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
/** No user name, so the host that the user reads is the one that is called. */
const HTTP_ADDRESS = /^https?:\/\/[\w.:[\]-]+(\/[\w./~%-]*)?$/i;

const completeAddress = (typed: string) =>
  (HAS_SCHEME.test(typed) ? typed : `http://${typed}`).replace(/\/+$/, "");

/** A server as a user types it or a pairing link names it. */
export const serverSchema = z.object({
  address: z
    .string()
    .trim()
    .transform((typed) => (typed ? completeAddress(typed) : ""))
    .refine(
      (address) =>
        !address ||
        (HTTP_ADDRESS.test(address) && z.url().safeParse(address).success),
      { error: () => t("remote.badAddress") },
    ),
  token: z
    .string()
    .trim()
    .regex(/^[!-~]*$/, { error: () => t("remote.badToken") }),
});

/** Apart from the settings, since it belongs to this device and is not synced. */
const savedAddress = defineValue({
  name: "serverAddress",
  schema: z.string(),
  fallback: "",
});

export const useServerAddress = () =>
  savedAddress.use((address) => address || device.defaultAddress);

export const loadServer = async (): Promise<Server> => ({
  address: savedAddress.get() || device.defaultAddress,
  token: (await device.readToken()) ?? "",
});

/** In this order, so that neither server is ever sent the other's token. */
export const saveServer = async ({ address, token }: Server) => {
  await device.writeToken("");
  await savedAddress.update(() => address);
  await device.writeToken(token);
};
