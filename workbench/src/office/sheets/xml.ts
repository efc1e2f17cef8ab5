import { XMLParser } from "fast-xml-parser";

/** Its attributes and text. Its children are reached with `all` and `first`. */
export type XmlElement = {
  $: Partial<Record<string, string>>;
  text?: string;
};

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  attributesGroupName: "$",
  textNodeName: "text",
  alwaysCreateTextNode: true,
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

export const parseXml = (xml: string) => parser.parse(xml) as XmlElement;

export const all = (parent: object, name: string): XmlElement[] =>
  ((parent as Partial<Record<string, object[]>>)[name] ?? []).map((child) => ({
    $: {},
    ...child,
  }));

/** The element at a path of names, or an empty one. */
export const first = (parent: XmlElement, ...path: string[]) =>
  path.reduce((element, name) => all(element, name)[0] ?? { $: {} }, parent);

export const isOn = (value?: string) => value === "1" || value === "true";
