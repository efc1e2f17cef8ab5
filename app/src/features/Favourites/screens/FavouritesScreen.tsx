import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";
import { attempt } from "@/common/toast/toast";
import { FavouriteList } from "@/features/Favourites/components/FavouriteList";
import { navigate } from "@/navigation/navigate";
import { pickFolder } from "@/picking/pick";
import { addFavouriteFolders, useFavourites } from "@/tools/favouriteItems";

const addFolder = async () => {
  const folder = await pickFolder();
  if (folder) await addFavouriteFolders([folder]);
};

export const FavouritesScreen = () => {
  const { t } = useTranslation();
  const shown = useFavourites();
  return (
    <Screen
      title={t("favourites.title")}
      footer={
        <>
          <Button mode="outlined" onPress={() => navigate("FavouriteApp")}>
            {t("favourites.addApp")}
          </Button>
          <Button mode="contained" onPress={() => attempt(addFolder)}>
            {t("favourites.addFolder")}
          </Button>
        </>
      }
    >
      {shown.length === 0 && (
        <EmptyState
          icon="star-outline"
          title={t("favourites.empty")}
          message={t("favourites.emptyHint")}
        />
      )}
      <FavouriteList kind="folder" among={shown} />
      <FavouriteList kind="app" among={shown} />
    </Screen>
  );
};
