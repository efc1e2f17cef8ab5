import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { Reading } from "@/text/reading/reading";

/** A page's summary once it has been read, and its layout once that has loaded. */
export const usePage = (reading: Reading, number: number) => {
  const summary = useStore(
    reading.state,
    ({ summaries }) => summaries[number - 1],
  );
  const { data: page, error } = useQuery({
    ...reading.pageQuery(number),
    enabled: summary !== undefined,
  });
  return { summary, page, error };
};
