import { nameOf } from "@/files/paths";

import { useImagePreview } from "../useImagePreview";
import { ImageStage } from "./ImageStage";
import { Pending } from "./Pending";

/** Fills its parent with an image of any format. */
export const ImageView = ({ path }: { path: string }) => {
  const { data, error } = useImagePreview(path);
  if (!data) return <Pending error={error} />;
  return <ImageStage image={data} label={nameOf(path)} />;
};
