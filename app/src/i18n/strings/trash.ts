import { defineStrings } from "@/i18n/defineStrings";

export const trash = defineStrings({
  en: {
    title: "Trash",
    emptyTitle: "The trash is empty",
    emptyMessage: "What you delete stays here until you empty the trash.",
    empty: "Empty Trash",
    restoreAll: "Restore All",
    restoreNamed: "Restore {{name}}",
    deleteNamed: "Delete {{name}} permanently",
    closed: "What was deleted in “{{name}}” shows once it has access again.",
    skipped_one: "“{{name}}” stays in the trash. {{reason}}",
    skipped_other:
      "“{{name}}” and other items, {{count}} in all, stay in the trash. {{reason}}",
    from: "From {{folder}}",
  },
  es: {
    title: "Papelera",
    emptyTitle: "La papelera está vacía",
    emptyMessage: "Lo que elimines se queda aquí hasta que la vacíes.",
    empty: "Vaciar papelera",
    restoreAll: "Restaurar todo",
    restoreNamed: "Restaurar {{name}}",
    deleteNamed: "Eliminar {{name}} para siempre",
    closed: "Lo eliminado en «{{name}}» se verá cuando vuelva a tener acceso.",
    skipped_one: "«{{name}}» sigue en la papelera. {{reason}}",
    skipped_other:
      "«{{name}}» y otros elementos, {{count}} en total, siguen en la papelera. {{reason}}",
    from: "De {{folder}}",
  },
});
