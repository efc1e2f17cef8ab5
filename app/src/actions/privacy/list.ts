import { encryptedZip } from "@/actions/privacy/encryptedZip";
import { hide } from "@/actions/privacy/hide";
import { lock } from "@/actions/privacy/lock";
import { privacy } from "@/actions/privacy/privacy";
import { show } from "@/actions/privacy/show";
import { stripMetadata } from "@/actions/privacy/stripMetadata";
import { unlock } from "@/actions/privacy/unlock";
import type { ActionList } from "@/actions/types";

export const privacyActions: ActionList = [
  hide,
  show,
  lock,
  unlock,
  stripMetadata,
  encryptedZip,
  privacy,
];
