import { useTranslation } from "react-i18next";
import { encryptedZip } from "@/actions/privacy/encryptedZip";
import { hide } from "@/actions/privacy/hide";
import { lock } from "@/actions/privacy/lock";
import { show } from "@/actions/privacy/show";
import { unlock } from "@/actions/privacy/unlock";
import { runAction } from "@/actions/runAction";
import type { Action } from "@/actions/types";
import { Row } from "@/common/components/Row";
import { Screen } from "@/common/components/Screen";
import { Section } from "@/common/components/Section";
import { describeSelection } from "@/common/format";
import { defaultLabel, fits } from "@/menu/menu";
import { backToBrowser } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";

const TOOLS = [
  ["hide", hide],
  ["show", show],
  ["lock", lock],
  ["unlock", unlock],
  ["encryptedZip", encryptedZip],
] as const;

/** The privacy actions side by side, each with what it protects against. */
export const PrivacyScreen = ({ route }: ScreenProps<"Privacy">) => {
  const { t } = useTranslation();
  const selection = route.params;

  const run = (action: Action) => {
    if ("run" in action) backToBrowser();
    runAction(action, selection);
  };

  return (
    <Screen
      title={t("privacy.title")}
      subtitle={describeSelection(selection.entries)}
    >
      <Section>
        {TOOLS.filter(([, action]) => fits(action, selection)).map(
          ([name, action]) => (
            <Row
              key={name}
              icon={action.icon}
              title={defaultLabel(action)}
              description={t(`privacy.effects.${name}`)}
              onPress={() => run(action)}
            />
          ),
        )}
      </Section>
    </Screen>
  );
};
