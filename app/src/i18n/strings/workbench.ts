import type {
  NoteCode,
  WorkbenchErrorCode,
} from "@right-click/workbench/errors";
import { defineStrings } from "@/i18n/defineStrings";

export const workbench = defineStrings({
  en: {
    page: "Page {{number}}",
    password: {
      title: "“{{name}}” has a password",
      label: "Password",
      copyKeepsIt: "The new PDF will be protected too.",
      copyIsOpen: "The images will open without one.",
    },
    notes: {
      attachmentsLeft:
        "The files attached to “{{name}}” stay with the original.",
      firstFrame:
        "“{{name}}” is an animation. Its copy holds only the first frame.",
      passwordOf: "The new PDF opens with the password of “{{name}}”.",
      unsigned:
        "The digital signature of “{{name}}” holds only for the original, so the new PDF is not signed.",
    } satisfies Record<NoteCode, string>,
    errors: {
      alreadySmall: "“{{name}}” is already as small as compressing makes it.",
      animated:
        "“{{name}}” is an animation, and this tool would keep only its first frame.",
      cancelled: "Cancelled",
      crashed: "The tool stopped. The file may be too large for this device.",
      cutShort: "“{{name}}” is cut short: the end of the picture is missing.",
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
      unreadablePicture:
        "“{{name}}” holds a picture that is damaged or of a kind that can’t be drawn. Replace it with a PNG or JPEG.",
      unsolvedFormulas:
        "“{{name}}” was saved without the result of ={{formula}}, which can’t be worked out here. Open and save it in a spreadsheet app first.",
      wrongPassword: "That is not the password of “{{name}}”.",
    } satisfies Record<WorkbenchErrorCode, string>,
  },
  es: {
    page: "Página {{number}}",
    password: {
      title: "«{{name}}» tiene contraseña",
      label: "Contraseña",
      copyKeepsIt: "El PDF nuevo también estará protegido.",
      copyIsOpen: "Las imágenes se abrirán sin ella.",
    },
    notes: {
      attachmentsLeft:
        "Los archivos adjuntos de «{{name}}» se quedan en el original.",
      firstFrame:
        "«{{name}}» es una animación. Su copia solo tiene el primer fotograma.",
      passwordOf: "El PDF nuevo se abre con la contraseña de «{{name}}».",
      unsigned:
        "La firma digital de «{{name}}» solo vale para el original, así que el PDF nuevo no está firmado.",
    },
    errors: {
      alreadySmall: "«{{name}}» ya no se puede comprimir más.",
      animated:
        "«{{name}}» es una animación, y esta herramienta solo conservaría su primer fotograma.",
      cancelled: "Cancelado",
      crashed:
        "La herramienta se detuvo. Puede que el archivo sea demasiado grande para este dispositivo.",
      cutShort: "«{{name}}» está incompleto: falta el final de la imagen.",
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
      unreadablePicture:
        "«{{name}}» contiene una imagen dañada o de un tipo que no se puede dibujar. Cámbiala por un PNG o un JPEG.",
      unsolvedFormulas:
        "«{{name}}» se guardó sin el resultado de ={{formula}}, que aquí no se puede calcular. Ábrelo y guárdalo antes en una app de hojas de cálculo.",
      wrongPassword: "Esa no es la contraseña de «{{name}}».",
    },
  },
});
