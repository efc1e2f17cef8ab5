import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton } from "@/common/components/IconButton";
import { TopBar } from "@/common/components/TopBar";
import { MAX_CONTENT_WIDTH, MAX_FORM_WIDTH } from "@/context/breakpoints";
import { makeStyles } from "@/hooks/makeStyles";
import { useBackHandler } from "@/hooks/useBackHandler";
import { goBack } from "@/navigation/navigate";

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** The main buttons. They stay in view, above the keyboard. */
  footer?: ReactNode;
  /** Off where the content scrolls by itself or fills the screen. */
  scrolls?: boolean;
  /** For pictures and side-by-side panes. Forms read better narrow. */
  isWide?: boolean;
}

const useStyles = makeStyles(({ colors, layout }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: "center",
  },
  wide: { maxWidth: MAX_CONTENT_WIDTH },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 16, padding: layout.padding, paddingTop: 8 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    gap: 8,
    padding: layout.padding,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));

/** The frame of every screen that has a way back. */
export const Screen = ({
  footer,
  scrolls = true,
  isWide,
  children,
  ...bar
}: ScreenProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  useBackHandler(useIsFocused(), goBack);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView role="main" style={[styles.column, isWide && styles.wide]}>
        <TopBar
          {...bar}
          leading={
            <IconButton
              icon="arrow-left"
              label={t("common.back")}
              onPress={goBack}
            />
          }
        />
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};
