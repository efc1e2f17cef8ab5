import { useEffect, useState } from "react";
import { attempt } from "@/common/toast/toast";
import { importInbox } from "@/features/Browser/services/importInbox";
import { importTransfer } from "@/features/Browser/services/importTransfer";
import { useBrowser } from "@/navigation/browserStore";
import type * as Native from "./useIncomingFiles";

export const useIncomingFiles: typeof Native.useIncomingFiles = (canDrop) => {
  const [isDragging, setDragging] = useState(false);

  useEffect(() => attempt(importInbox), []);

  useEffect(() => {
    const listeners = new AbortController();
    const { signal } = listeners;

    const receive = (event: Event, transfer: DataTransfer | null) => {
      setDragging(false);
      if (!transfer?.types.includes("Files")) return;
      // Even over a tool: the browser would leave the app to show the file.
      event.preventDefault();
      if (canDrop) importTransfer(transfer, useBrowser.getState().folder);
    };

    const welcome = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes("Files")) return;
      event.preventDefault();
      event.dataTransfer.dropEffect = canDrop ? "copy" : "none";
      setDragging(canDrop);
    };

    addEventListener("dragover", welcome, { signal });
    addEventListener(
      "dragleave",
      ({ relatedTarget }) => relatedTarget ?? setDragging(false),
      { signal },
    );
    addEventListener("drop", (event) => receive(event, event.dataTransfer), {
      signal,
    });
    if (canDrop)
      addEventListener(
        "paste",
        (event) => receive(event, event.clipboardData),
        { signal },
      );
    return () => listeners.abort();
  }, [canDrop]);

  return isDragging;
};
