import { create } from "zustand";

/** The id of the template that was last chosen or saved. */
export const useChosenSizeTemplate = create<string>(() => "");

export const chooseSizeTemplate = (id: string) =>
  useChosenSizeTemplate.setState(id);
