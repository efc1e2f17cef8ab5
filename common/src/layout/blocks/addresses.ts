import { lastOf } from "../lists";
import type { Piece } from "../piece";

const ADDRESS = /https?:|www\.|doi(?:\.org|:)|\w@\w/i;
const PART_OF_ADDRESS = /^[/.?#&]\w|\w[/=?&_%]\w|\w\/$|\w\.[a-z]{2,}/;

const goesOn = (address: string, next: string) => {
  if (ADDRESS.test(next) && !/[:/]$/.test(address)) return false;
  if (/(?:[-_=?&#%~@]|https?:\/*|www\.)$/.test(address)) return true;
  if (address.endsWith(".")) return /^[a-z\d]/.test(next);
  if (/[,;)>]$/.test(address) || ADDRESS.test(next)) return false;
  return (
    PART_OF_ADDRESS.test(next) ||
    (address.endsWith("/") && /\w-\w|\d/.test(next))
  );
};

/** For each line, whether it ends within a web or mail address. */
export const findBrokenAddresses = (lines: Piece[]): boolean[] => {
  let isWithin = false;
  return lines.map(({ spans }, index) => {
    const { text } = lastOf(spans).word;
    const next = lines.at(index + 1)?.spans[0].word.text;
    const isAddress = ADDRESS.test(text) || (isWithin && spans.length === 1);
    isWithin = isAddress && next !== undefined && goesOn(text, next);
    return isWithin;
  });
};
