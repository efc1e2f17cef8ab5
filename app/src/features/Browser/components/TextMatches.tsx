import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { fontFamilies } from "@/assets/fonts";
import { Notice } from "@/common/components/Notice";
import { Touchable } from "@/common/components/Touchable";
import { textMatchesQuery } from "@/features/Browser/services/textMatches";
import { parentOf } from "@/files/paths";
import { displayPath } from "@/files/sources";
import { makeStyles } from "@/hooks/makeStyles";
import { navigate } from "@/navigation/navigate";
import { useKeptText } from "@/text/kept/keptText";
import { matchingLine } from "@/text/kept/matchingLine";
import type { TextMatch } from "@/text/kept/searchKeptText";
import { openResult } from "@/text/reading/report";
import { isReadable } from "@/text/reading/selection";
import { EntryIcon } from "@/viewing/EntryIcon";

/** A screenful is drawn at once, and the rest straight after. */
const FIRST_ROWS = 8;

const useStyles = makeStyles(({ colors, layout }) => ({
  heading: {
    padding: layout.padding,
    paddingBottom: 4,
    color: colors.onSurfaceVariant,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: layout.padding,
    paddingVertical: 10,
    borderRadius: 12,
  },
  texts: { flex: 1 },
  quiet: { color: colors.onSurfaceVariant },
  match: { color: colors.primary, fontFamily: fontFamilies.semiBold },
}));

const MatchRow = memo(({ match }: { match: TextMatch }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entry, pageNumber, pageCount, pageText, query } = match;
  const hasPages = isReadable(entry);
  return (
    <Touchable
      style={styles.row}
      onPress={() =>
        hasPages
          ? openResult(entry, { start: { pageNumber, query } })
          : navigate("Preview", { entry })
      }
    >
      <EntryIcon entry={entry} size={44} />
      <View style={styles.texts}>
        <Text variant="bodyLarge" numberOfLines={1}>
          {entry.name}
        </Text>
        <Text variant="bodyMedium" numberOfLines={2} style={styles.quiet}>
          {matchingLine(pageText, query).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} style={styles.match}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
        <Text variant="bodySmall" numberOfLines={1} style={styles.quiet}>
          {hasPages &&
            pageCount > 1 &&
            `${t("workbench.page", { number: pageNumber })} · `}
          {displayPath(parentOf(entry.path))}
        </Text>
      </View>
    </Touchable>
  );
});

/** The files under a folder whose text holds the query's words. */
export const TextMatches = ({
  query,
  folder,
}: {
  query: string;
  folder: string;
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const revision = useKeptText((state) => state.revision);
  const { data: matches, error } = useQuery({
    ...textMatchesQuery(query, folder, revision),
    placeholderData: keepPreviousData,
  });
  const isNew = useDeferredValue(matches) !== matches;
  if (error) return <Notice tone="error" message={error.message} />;
  if (!matches?.length) return null;
  return (
    <View>
      <Text
        role="heading"
        aria-level={2}
        variant="titleSmall"
        style={styles.heading}
      >
        {t("keptText.matches")}
      </Text>
      {(isNew ? matches.slice(0, FIRST_ROWS) : matches).map((match) => (
        <MatchRow key={match.entry.path} match={match} />
      ))}
    </View>
  );
};
