import { defineStrings } from "@/i18n/defineStrings";

export const files = defineStrings({
  en: {
    sources: {
      workspace: "Workspace",
      imported: "Imported folder",
      external: "External storage",
    },
    isLocked: "File is locked",
    interrupted: {
      finished:
        "A change to your files was interrupted, and has now been finished.",
      undone:
        "A change to your files was interrupted, and has been undone. They are as they were.",
    },
    errors: {
      cancelled: "Cancelled",
      emptyName: "Enter a name",
      exists: "“{{name}}” already exists here",
      failed: "The drive could not read or write “{{name}}”",
      forbiddenName: "This location does not allow the name “{{name}}”",
      full: "There is not enough space for “{{name}}”",
      holdsSource:
        "This folder contains “{{name}}”, which is already a source. Remove that source first, or choose another folder.",
      inSource:
        "This folder is already open as “{{name}}”. Choose another folder.",
      intoItself: "“{{name}}” can’t go inside itself",
      invalidName:
        "“{{name}}” can’t be a name. Leave out slashes and control characters, and use more than dots.",
      locked: "File is locked: “{{name}}”",
      longName: "This name is too long",
      noAccess:
        "This location is not available. Connect its drive, or grant access again.",
      notFound: "“{{name}}” is no longer there",
      originalsKept:
        "Everything was copied, but the originals could not be removed",
      readOnly: "“{{name}}” is in use, or its drive is read-only",
      sourceRoot: "A source’s top folder can’t be moved, renamed or deleted",
    },
  },
  es: {
    sources: {
      workspace: "Mis archivos",
      imported: "Carpeta importada",
      external: "Almacenamiento externo",
    },
    isLocked: "El archivo está bloqueado",
    interrupted: {
      finished:
        "Un cambio en tus archivos se interrumpió y ya se ha terminado.",
      undone:
        "Un cambio en tus archivos se interrumpió y se ha deshecho. Están como estaban.",
    },
    errors: {
      cancelled: "Cancelado",
      emptyName: "Escribe un nombre",
      exists: "«{{name}}» ya existe aquí",
      failed: "La unidad no pudo leer o escribir «{{name}}»",
      forbiddenName: "Esta ubicación no admite el nombre «{{name}}»",
      full: "No hay espacio suficiente para «{{name}}»",
      holdsSource:
        "Esta carpeta contiene «{{name}}», que ya es un origen. Quita primero ese origen o elige otra carpeta.",
      inSource:
        "Esta carpeta ya está abierta como «{{name}}». Elige otra carpeta.",
      intoItself: "«{{name}}» no puede ir dentro de sí misma",
      invalidName:
        "«{{name}}» no puede ser un nombre. No uses barras ni caracteres de control, ni solo puntos.",
      locked: "El archivo está bloqueado: «{{name}}»",
      longName: "El nombre es demasiado largo",
      noAccess:
        "Esta ubicación no está disponible. Conecta su unidad o vuelve a conceder acceso.",
      notFound: "«{{name}}» ya no está ahí",
      originalsKept:
        "Se copió todo, pero no se pudieron eliminar los originales",
      readOnly: "«{{name}}» está en uso o su unidad es de solo lectura",
      sourceRoot:
        "La carpeta principal de un origen no se puede mover, renombrar ni eliminar",
    },
  },
});
