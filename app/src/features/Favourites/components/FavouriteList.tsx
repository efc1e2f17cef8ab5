import { useTranslation } from "react-i18next";
import { IconButton } from "@/common/components/IconButton";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { attempt, showUndoToast } from "@/common/toast/toast";
import { displayPath } from "@/files/sources";
import { type Favourite, favourites } from "@/storage/favourites";
import { favouriteIcons, openFavourite } from "@/tools/favouriteItems";

interface FavouriteListProps {
  kind: Favourite["kind"];
  among: Favourite[];
}

export const FavouriteList = ({ kind, among }: FavouriteListProps) => {
  const { t } = useTranslation();
  const listed = among.filter((favourite) => favourite.kind === kind);
  if (listed.length === 0) return null;

  const remove = async ({ id }: Favourite) => {
    const stored = favourites.find(id);
    await favourites.remove(id);
    showUndoToast(
      t("favourites.removed"),
      () => stored && favourites.save(stored),
    );
  };

  const describe = ({ target }: Favourite) =>
    kind === "folder"
      ? displayPath(target)
      : target || t("favourites.byShareSheet");

  return (
    <Section title={t(`favourites.kinds.${kind}`)}>
      {listed.map((favourite) => (
        <Row
          key={favourite.id}
          icon={favouriteIcons[kind]}
          title={favourite.label}
          description={describe(favourite)}
          onPress={() => attempt(() => openFavourite(favourite))}
          actions={
            <IconButton
              icon="star-off-outline"
              label={t("favourites.removeNamed", { name: favourite.label })}
              onPress={() => attempt(() => remove(favourite))}
            />
          }
        />
      ))}
    </Section>
  );
};
