import { Pending } from "@/common/components/Pending";
import { nameOf } from "@/files/paths";
import { ImageStage } from "@/viewing/ImageStage";
import { useImagePreview } from "@/viewing/useImagePreview";

/** Fills its parent with an image of any format. */
export const ImageView = ({ path }: { path: string }) => {
  const { data, error } = useImagePreview(path);
  if (!data) return <Pending error={error} />;
  return <ImageStage image={data} label={nameOf(path)} />;
};
