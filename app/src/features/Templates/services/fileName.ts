import { t } from "i18next";
import { suffixOf } from "@/features/Templates/services/templateForm";
import { isHiddenName, splitName } from "@/files/names";
import type { Template } from "@/storage/templates";

/** With no template, the file is an empty text file. */
const suffixFor = (template?: Template) =>
  template ? suffixOf(template) : ".txt";

export const defaultName = (template?: Template) =>
  t("newFile.untitled") + suffixFor(template);

/** Changing the template changes the extension, and keeps what the user typed before it. */
export const nameAfterSwitch = (
  name: string,
  from: Template | undefined,
  to?: Template,
) => {
  const suffix = suffixFor(from);
  const stem = name.endsWith(suffix)
    ? name.slice(0, name.length - suffix.length)
    : name;
  return stem + suffixFor(to);
};

/** A name typed without an extension gets its template's. One like ".env" is meant as it is. */
export const completeName = (typed: string, template?: Template) => {
  const name = typed.trim();
  const isBare =
    name !== "" && !isHiddenName(name) && !splitName(name).extension;
  return isBare && template ? name + suffixOf(template) : name;
};
