import { defineStrings } from "@/i18n/defineStrings";

export const install = defineStrings({
  en: {
    section: "This web app",
    title: "Install the app",
    purpose: "On the home screen, its tools work without the server",
    byButton:
      "It gets an icon on the home screen, and its tools work without the server.",
    byMenu:
      "In the browser’s menu, choose Install or Add to Home Screen. Its tools then work without the server.",
    byShareSheet:
      "Copy the pairing link. Then tap Share, and Add to Home Screen. The installed app starts empty, so paste the link there when it asks for the server.",
    install: "Install",
    later: "Later",
    copyLink: "Copy Link",
    downloading: "Downloading the tools for offline use",
    downloadFailed:
      "Not every tool arrived. Check that the server is running and that this device has room.",
    updateReady: "A new version is ready.",
    update: "Update",
    move: {
      pack: "Pack files and settings",
      packPurpose: "Downloads one ZIP, to take to another address",
      unpack: "Unpack files and settings",
      unpackPurpose: "Adds what you packed at another address",
      packing: "Packing files and settings",
      unpacking: "Unpacking files and settings",
      unpacked: "Your files and settings are here",
      notPacked: "“{{name}}” was not made by Pack in this version of the app.",
    },
  },
  es: {
    section: "Esta app web",
    title: "Instalar la app",
    purpose: "En la pantalla de inicio, sus herramientas van sin el servidor",
    byButton:
      "Tendrá un icono en la pantalla de inicio y sus herramientas funcionarán sin el servidor.",
    byMenu:
      "En el menú del navegador, elige Instalar o Añadir a pantalla de inicio. Sus herramientas funcionarán sin el servidor.",
    byShareSheet:
      "Copia el enlace de vinculación. Luego toca Compartir y Añadir a pantalla de inicio. La app instalada empieza vacía: pega allí el enlace cuando pida el servidor.",
    install: "Instalar",
    later: "Más tarde",
    copyLink: "Copiar enlace",
    downloading: "Descargando las herramientas para usarlas sin conexión",
    downloadFailed:
      "No llegaron todas las herramientas. Comprueba que el servidor está en marcha y que queda espacio.",
    updateReady: "Hay una versión nueva.",
    update: "Actualizar",
    move: {
      pack: "Empaquetar archivos y ajustes",
      packPurpose: "Descarga un ZIP para llevarlo a otra dirección",
      unpack: "Desempaquetar archivos y ajustes",
      unpackPurpose: "Añade lo que empaquetaste en otra dirección",
      packing: "Empaquetando archivos y ajustes",
      unpacking: "Desempaquetando archivos y ajustes",
      unpacked: "Tus archivos y ajustes ya están aquí",
      notPacked:
        "«{{name}}» no se creó con Empaquetar en esta versión de la app.",
    },
  },
});
