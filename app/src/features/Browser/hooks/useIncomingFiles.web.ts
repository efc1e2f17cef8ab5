import { useEffect, useState } from "react";
import { useBrowser } from "@/features/Browser/services/browserStore";
import { importTransfer } from "@/features/Browser/services/importTransfer";
import type * as Native from "./useIncomingFiles";

export const useIncomingFiles: typeof Native.useIncomingFiles = (isActive) => {
  const [isDragging, setDragging] = useState(false);

  useEffect(() => {
    const listeners = new AbortController();
    const { signal } = listeners;

    const receive = (event: Event, transfer: DataTransfer | null) => {
      setDragging(false);
      if (!transfer?.types.includes("Files")) return;
      // Even over a tool: the browser would leave the app to show the file.
      event.preventDefault();
      if (isActive) importTransfer(transfer, useBrowser.getState().folder);
    };

    const welcome = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes("Files")) return;
      event.preventDefault();
      event.dataTransfer.dropEffect = isActive ? "copy" : "none";
      setDragging(isActive);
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
    if (isActive)
      addEventListener(
        "paste",
        (event) => receive(event, event.clipboardData),
        { signal },
      );
    return () => listeners.abort();
  }, [isActive]);

  return isDragging;
};
