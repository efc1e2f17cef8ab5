import type { WorkbenchErrorCode } from "@right-click/workbench/errors";
import { defineStrings } from "@/i18n/defineStrings";

export const workbench = defineStrings({
  en: {
    page: "Page {{number}}",
    password: {
      title: "“{{name}}” has a password",
      label: "Password",
      copyIsOpen: "The new file will open without one.",
    },
    errors: {
      alreadySmall: "“{{name}}” is already as small as compressing makes it.",
      cancelled: "Cancelled",
      crashed: "The tool stopped. The file may be too large for this device.",
      imageTooLarge:
        "An image of {{width}} × {{height}} px is too large for this device.",
      noSuchPage: "There is no page {{page}}: the last is {{pages}}.",
      notDownloaded:
        "This tool is not on this device yet. Connect to the app’s server, take any update, and try again.",
      nothingToPrint: "“{{name}}” has nothing to put on a page.",
      notIconSource:
        "The image must be a square of at least 1024 px. This one is {{width}} × {{height}} px.",
      notJson:
        "“{{name}}” is not valid JSON: see line {{line}}, column {{column}}.",
      notText: "“{{name}}” is not a text file.",
      officeTooLarge: "“{{name}}” is too large to convert on this device.",
      oldOffice:
        "“{{name}}” is in an older Office format. Save it again from a recent Office.",
      passwordNeeded: "“{{name}}” needs its password.",
      unreadableImage:
        "“{{name}}” is damaged, or is a kind of image that can’t be read.",
      unreadableOffice: "“{{name}}” is damaged or is not an Office file.",
      unreadablePdf: "“{{name}}” is damaged or is not a PDF.",
      wrongPassword: "That is not the password of “{{name}}”.",
    } satisfies Record<WorkbenchErrorCode, string>,
  },
  es: {
    page: "Página {{number}}",
    password: {
      title: "«{{name}}» tiene contraseña",
      label: "Contraseña",
      copyIsOpen: "El archivo nuevo se abrirá sin ella.",
    },
    errors: {
      alreadySmall: "«{{name}}» ya no se puede comprimir más.",
      cancelled: "Cancelado",
      crashed:
        "La herramienta se detuvo. Puede que el archivo sea demasiado grande para este dispositivo.",
      imageTooLarge:
        "Una imagen de {{width}} × {{height}} px es demasiado grande para este dispositivo.",
      noSuchPage: "No existe la página {{page}}: la última es la {{pages}}.",
      notDownloaded:
        "Esta herramienta aún no está en el dispositivo. Conéctate al servidor de la app, actualízala si lo pide y reinténtalo.",
      nothingToPrint: "«{{name}}» no tiene nada que poner en una página.",
      notIconSource:
        "La imagen debe ser un cuadrado de al menos 1024 px. Esta mide {{width}} × {{height}} px.",
      notJson:
        "«{{name}}» no es JSON válido: mira la línea {{line}}, columna {{column}}.",
      notText: "«{{name}}» no es un archivo de texto.",
      officeTooLarge:
        "«{{name}}» es demasiado grande para convertirlo en este dispositivo.",
      oldOffice:
        "«{{name}}» tiene un formato antiguo de Office. Guárdalo de nuevo con un Office reciente.",
      passwordNeeded: "«{{name}}» necesita su contraseña.",
      unreadableImage:
        "«{{name}}» está dañado o es un tipo de imagen que no se puede leer.",
      unreadableOffice: "«{{name}}» está dañado o no es un archivo de Office.",
      unreadablePdf: "«{{name}}» está dañado o no es un PDF.",
      wrongPassword: "Esa no es la contraseña de «{{name}}».",
    },
  },
});
