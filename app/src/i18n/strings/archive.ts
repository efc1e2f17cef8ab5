import { defineStrings } from "@/i18n/defineStrings";

export const archive = defineStrings({
  en: {
    compress: "Compress",
    extract: "Extract",
    encryptedZip: "Encrypted ZIP",
    defaultName: "Archive",
    compressing: "Making “{{name}}”",
    extracting: "Extracting “{{name}}”",
    repeatPassword: "Repeat password",
    passwordRule: "Use at least {{min}} characters",
    passwordsDiffer: "The passwords do not match",
    encryptionNote:
      "Contents are encrypted with AES-256; names stay readable. The originals are kept. A lost password can’t be recovered.",
    damaged:
      "“{{name}}” is damaged, is not a ZIP, or has files under another password.",
    escapes:
      "Nothing was extracted: “{{path}}” points outside the archive’s folder.",
    linksLeft_one: "Skipped 1 link, as a folder here can’t hold one: {{names}}",
    linksLeft_other:
      "Skipped {{count}} links, as a folder here can’t hold them: {{names}}",
    tooLarge:
      "This archive unpacks to more than {{gigabytes}} GB or {{items, number}} items, which is the limit.",
    unknownMethod:
      "“{{path}}” is packed with a method other than Deflate, which can’t be read.",
  },
  es: {
    compress: "Comprimir",
    extract: "Extraer",
    encryptedZip: "ZIP cifrado",
    defaultName: "Archivo",
    compressing: "Creando «{{name}}»",
    extracting: "Extrayendo «{{name}}»",
    repeatPassword: "Repite la contraseña",
    passwordRule: "Usa al menos {{min}} caracteres",
    passwordsDiffer: "Las contraseñas no coinciden",
    encryptionNote:
      "El contenido se cifra con AES-256; los nombres siguen a la vista. Los originales se conservan. Una contraseña perdida no se puede recuperar.",
    damaged:
      "«{{name}}» está dañado, no es un ZIP o tiene archivos con otra contraseña.",
    escapes:
      "No se extrajo nada: «{{path}}» apunta fuera de la carpeta del archivo.",
    linksLeft_one:
      "Se omitió 1 enlace, porque aquí no se puede guardar: {{names}}",
    linksLeft_other:
      "Se omitieron {{count}} enlaces, porque aquí no se pueden guardar: {{names}}",
    tooLarge:
      "Este archivo ocupa al extraerse más de {{gigabytes}} GB o {{items, number}} elementos, que es el límite.",
    unknownMethod:
      "«{{path}}» está comprimido con un método distinto de Deflate, que no se puede leer.",
  },
});
