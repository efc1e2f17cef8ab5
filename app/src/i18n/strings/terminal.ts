import { defineStrings } from "@/i18n/defineStrings";

export const terminal = defineStrings({
  en: {
    title: "Open in Terminal",
    section: "Terminal",
    default: "Default terminal",
    ask: "Ask each time",
    notOpened:
      "{{app}} did not open. Check that it is installed, and that this app may use it.",
    unreachable:
      "No terminal can reach this folder, since only this app sees it. Use a folder that you added from the device’s own storage.",
    untypable:
      "This folder’s path has a control character, which a terminal would act on. Rename the folder first.",
    copied: {
      paste:
        "{{app}} can’t be handed a folder, so the command is copied. Paste it there.",
      pick: "{{app}} can’t be handed a folder, so a command is copied. Paste it there and choose “{{folder}}”.",
      pasteBeside:
        "A browser can’t open a terminal, so the command is copied. Run it in the folder that holds “{{source}}”.",
    },
    apps: {
      aShell: {
        name: "a-Shell",
        how: "Opens there. The first time, allow the folder with pickFolder.",
      },
      ish: {
        name: "iSH",
        how: "Copies the command that mounts it",
      },
      blink: {
        name: "Blink",
        how: "Copies the command that links it",
      },
      androidTerminal: {
        name: "Terminal Emulator",
        how: "Opens a new window there",
      },
      termux: {
        name: "Termux",
        how: "Copies the cd command. Termux needs termux-setup-storage once.",
      },
      posix: {
        name: "macOS or Linux terminal",
        how: "Copies the cd command",
      },
      powerShell: {
        name: "PowerShell",
        how: "Copies the Set-Location command",
      },
    },
  },
  es: {
    title: "Abrir en terminal",
    section: "Terminal",
    default: "Terminal predeterminado",
    ask: "Preguntar siempre",
    notOpened:
      "{{app}} no se abrió. Comprueba que está instalado y que esta app puede usarlo.",
    unreachable:
      "Ningún terminal llega a esta carpeta, porque solo la ve esta app. Usa una carpeta añadida desde el almacenamiento del dispositivo.",
    untypable:
      "La ruta de esta carpeta tiene un carácter de control, que un terminal ejecutaría. Renombra antes la carpeta.",
    copied: {
      paste:
        "{{app}} no acepta carpetas, así que se copió el comando. Pégalo allí.",
      pick: "{{app}} no acepta carpetas, así que se copió un comando. Pégalo allí y elige «{{folder}}».",
      pasteBeside:
        "Un navegador no puede abrir un terminal, así que se copió el comando. Ejecútalo en la carpeta que contiene «{{source}}».",
    },
    apps: {
      aShell: {
        name: "a-Shell",
        how: "Se abre allí. La primera vez, autoriza la carpeta con pickFolder.",
      },
      ish: {
        name: "iSH",
        how: "Copia el comando que la monta",
      },
      blink: {
        name: "Blink",
        how: "Copia el comando que la enlaza",
      },
      androidTerminal: {
        name: "Terminal Emulator",
        how: "Abre allí una ventana nueva",
      },
      termux: {
        name: "Termux",
        how: "Copia el comando cd. Termux necesita termux-setup-storage una vez.",
      },
      posix: {
        name: "Terminal de macOS o Linux",
        how: "Copia el comando cd",
      },
      powerShell: {
        name: "PowerShell",
        how: "Copia el comando Set-Location",
      },
    },
  },
});
