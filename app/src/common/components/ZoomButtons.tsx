import { useTranslation } from "react-i18next";
import { IconButton } from "@/common/components/IconButton";
import { MAX_ZOOM } from "@/hooks/useZoom";

interface ZoomButtonsProps {
  zoom: number;
  onZoom: (zoom: number) => void;
}

const ZOOM_STEP = 2;

/** For those who cannot pinch. */
export const ZoomButtons = ({ zoom, onZoom }: ZoomButtonsProps) => {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="magnify-minus-outline"
        label={t("common.zoomOut")}
        disabled={zoom <= 1}
        onPress={() => onZoom(zoom / ZOOM_STEP)}
      />
      <IconButton
        icon="magnify-plus-outline"
        label={t("common.zoomIn")}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(zoom * ZOOM_STEP)}
      />
    </>
  );
};
