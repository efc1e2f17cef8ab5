import { useQuery } from "@tanstack/react-query";
import { Text } from "react-native-paper";
import type { Selection } from "@/actions/types";
import { Spinner } from "@/common/components/Spinner";
import { ServerProblem } from "@/features/Server/components/ServerProblem";
import { remoteTools } from "@/remote/remoteTools";

export const OcrTab = ({ entries: [{ path }] }: Selection) => {
  const { data, error, refetch } = useQuery({
    queryKey: ["ocr", path],
    queryFn: ({ signal }) => remoteTools.ocr(path, { signal }),
  });
  if (error) return <ServerProblem error={error} onRetry={refetch} />;
  return data ? <Text selectable>{data.text}</Text> : <Spinner />;
};
