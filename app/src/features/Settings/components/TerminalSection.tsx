import { useTranslation } from "react-i18next";
import { Choices } from "@/common/components/Choices";
import { Section } from "@/common/components/Section";
import { useSetting } from "@/common/useSetting";
import { terminalOptions } from "@/tools/terminal/openTerminal";

export const TerminalSection = () => {
  const { t } = useTranslation();
  return (
    <Section isPadded title={t("terminal.section")}>
      <Choices<string>
        label={t("terminal.default")}
        options={[
          { value: "", label: t("terminal.ask") },
          ...terminalOptions(),
        ]}
        {...useSetting("defaultTerminal")}
      />
    </Section>
  );
};
