import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorState } from "@/common/components/ErrorState";
import { Spinner } from "@/common/components/Spinner";
import { CornerFrame } from "@/features/Scan/components/CornerFrame";
import type { ShownPage } from "@/features/Scan/hooks/useScanPages";
import { replacePage } from "@/features/Scan/services/draft";
import { useScanStyles } from "@/features/Scan/styles/useScanStyles";
import { ImageStage } from "@/viewing/ImageStage";

/** The page as it will be saved, or its photo with the corners to drag. */
export const PageStage = ({
  page,
  index,
  photo,
  result,
  isCropping,
}: ShownPage & { isCropping: boolean }) => {
  const { t } = useTranslation();
  const styles = useScanStyles();
  const number = index + 1;

  if (result.error && !isCropping)
    return (
      <ErrorState error={result.error} onRetry={() => void result.refetch()} />
    );
  if (result.data && !isCropping)
    return (
      <View style={styles.desk}>
        {result.data.previews.map((preview, at) => (
          <ImageStage
            key={at}
            image={preview}
            label={t("scan.cleaned", { number })}
          />
        ))}
      </View>
    );

  const corners = page.corners ?? result.data?.corners ?? photo?.corners;
  return (
    <View style={styles.desk}>
      {photo && corners && (
        <ImageStage
          image={photo.preview}
          label={t("workbench.page", { number })}
          overlay={(scale) =>
            isCropping && (
              <CornerFrame
                corners={corners}
                width={photo.preview.width * scale}
                height={photo.preview.height * scale}
                onChange={(moved) =>
                  replacePage(page, { ...page, corners: moved })
                }
              />
            )
          }
        />
      )}
      {!isCropping && (
        <View style={styles.working}>
          <Spinner />
        </View>
      )}
    </View>
  );
};
