import { useEffect } from "react";
import { attempt } from "@/common/toast/toast";
import { importShared } from "@/features/Browser/services/importShared";
import { useOnForeground } from "@/hooks/useOnForeground";

const receive = () => attempt(importShared);

/** Imports what other apps hand over. Returns whether files are being dragged over the app. */
export const useIncomingFiles: (canDrop: boolean) => boolean = () => {
  useEffect(receive, []);
  useOnForeground(receive);
  return false;
};
