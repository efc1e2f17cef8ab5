import { defineStrings } from "@/i18n/defineStrings";

export const scripts = defineStrings({
  en: {
    title: "Scripts",
    add: "New Script",
    edit: "Edit Script",
    empty: "No scripts yet",
    emptyHint: "Each script that you write becomes an item in the menu.",
    language: "Language",
    languages: {
      shell: "Shell",
      automation: "Automation",
    },
    body: "Script",
    hints: {
      shell: 'Bash, in the current folder. "$@" is the selection.',
      automation:
        "JavaScript with selection, console.log and exit. Await files.list, stat, readText, writeText, makeFolder, copy, move and remove.",
    },
    confirmBeforeRun: "Confirm before running",
    run: "Run",
    runNamed: "Run {{name}}",
    confirmTitle: "Run “{{name}}”?",
    confirm: "It can change anything in “{{folder}}”.",
    confirmSynced:
      "This script arrived or changed by sync, so read it first. It can change anything in “{{folder}}”.",
    jobTitle: "Script “{{name}}”",
    ended: "Exit code {{exitCode}}",
    noOutput: "(no output)",
    lastRun: "{{language}} · {{time}} · exit code {{exitCode}}",
    timedOut: "Stopped after {{seconds}} s.",
    logFull: "The rest of the output is left out.",
    outside: "“{{path}}” is not inside the script’s folder",
    examples: {
      countName: "Count Lines and Words",
      countAbout: "The selected files, or else all the files here.",
      notAFile: "Skipped, as it is not a file:",
      sortName: "Sort by Extension",
      sortAbout: "Moves each file into a folder named for its extension.",
      skipped: "Skipped",
    },
  },
  es: {
    title: "Scripts",
    add: "Nuevo script",
    edit: "Editar script",
    empty: "Aún no hay scripts",
    emptyHint: "Cada script que escribas será un elemento del menú.",
    language: "Lenguaje",
    languages: {
      shell: "Shell",
      automation: "Automatización",
    },
    body: "Script",
    hints: {
      shell: 'Bash, en la carpeta actual. "$@" es la selección.',
      automation:
        "JavaScript con selection, console.log y exit. Usa await con files.list, stat, readText, writeText, makeFolder, copy, move y remove.",
    },
    confirmBeforeRun: "Confirmar antes de ejecutar",
    run: "Ejecutar",
    runNamed: "Ejecutar {{name}}",
    confirmTitle: "¿Ejecutar «{{name}}»?",
    confirm: "Puede cambiar todo lo que hay en «{{folder}}».",
    confirmSynced:
      "Este script llegó o cambió al sincronizar, así que léelo antes. Puede cambiar todo lo que hay en «{{folder}}».",
    jobTitle: "Script «{{name}}»",
    ended: "Código de salida {{exitCode}}",
    noOutput: "(sin salida)",
    lastRun: "{{language}} · {{time}} · código {{exitCode}}",
    timedOut: "Detenido tras {{seconds}} s.",
    logFull: "Se omite el resto de la salida.",
    outside: "«{{path}}» no está dentro de la carpeta del script",
    examples: {
      countName: "Contar líneas y palabras",
      countAbout: "Los archivos seleccionados o, si no hay, todos los de aquí.",
      notAFile: "Omitido, porque no es un archivo:",
      sortName: "Ordenar por extensión",
      sortAbout:
        "Mueve cada archivo a una carpeta con el nombre de su extensión.",
      skipped: "Omitido",
    },
  },
});
