interface Strings {
  [key: string]: string | Strings;
}

type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

/** A feature's text. A key that one language lacks is a type error. */
export const defineStrings = <const English extends Strings>(strings: {
  en: English;
  es: NoInfer<Translation<English>>;
}) => strings;
