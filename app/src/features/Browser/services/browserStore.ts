import { create } from "zustand";
import { backToBrowser } from "@/app/navigation";
import { WORKSPACE } from "@/files/paths";

export const useBrowser = create(() => ({ folder: WORKSPACE as string }));

/** Leaves any tool and shows a folder. */
export const showFolder = (folder: string) => {
  useBrowser.setState({ folder });
  backToBrowser();
};
