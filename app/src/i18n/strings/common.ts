import { defineStrings } from "@/i18n/defineStrings";

export const common = defineStrings({
  en: {
    add: "Add",
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    copied: "Copied",
    copy: "Copy",
    create: "Create",
    delete: "Delete",
    deleteNamed: "Delete {{name}}",
    deletedNamed: "Deleted “{{name}}”",
    editNamed: "Edit {{name}}",
    loading: "Loading",
    name: "Name",
    ok: "OK",
    readyToCopy: "The text is ready",
    required: "Fill in this field",
    retry: "Retry",
    save: "Save",
    saved_one: "Saved “{{name}}”",
    saved_other: "Saved {{count}} files",
    undo: "Undo",
    failed: "Something went wrong",
    discard: {
      title: "Discard your changes?",
      confirm: "Discard",
    },
    https: {
      title: "This page needs HTTPS",
      message:
        "Over plain HTTP, a web browser lets the app keep files only on the computer that runs the server. Open it there at localhost, or put the server behind an HTTPS proxy as docs/hosting.md describes, or use the phone app, which needs no HTTPS.",
    },
    unreadableData:
      "Some saved data is damaged or comes from a newer version. It has been left as it is.",
  },
  es: {
    add: "Añadir",
    back: "Atrás",
    cancel: "Cancelar",
    close: "Cerrar",
    copied: "Copiado",
    copy: "Copiar",
    create: "Crear",
    delete: "Eliminar",
    deleteNamed: "Eliminar {{name}}",
    deletedNamed: "Se eliminó «{{name}}»",
    editNamed: "Editar {{name}}",
    loading: "Cargando",
    name: "Nombre",
    ok: "Aceptar",
    readyToCopy: "El texto está listo",
    required: "Rellena este campo",
    retry: "Reintentar",
    save: "Guardar",
    saved_one: "Se guardó «{{name}}»",
    saved_other: "Se guardaron {{count}} archivos",
    undo: "Deshacer",
    failed: "Algo ha fallado",
    discard: {
      title: "¿Descartar los cambios?",
      confirm: "Descartar",
    },
    https: {
      title: "Esta página necesita HTTPS",
      message:
        "Con HTTP sin cifrar, el navegador solo deja que la app guarde archivos en el ordenador que ejecuta el servidor. Ábrela allí en localhost, pon el servidor tras un proxy HTTPS como explica docs/hosting.md, o usa la app del teléfono, que no necesita HTTPS.",
    },
    unreadableData:
      "Algunos datos guardados están dañados o son de una versión más reciente. Se han dejado como estaban.",
  },
});
