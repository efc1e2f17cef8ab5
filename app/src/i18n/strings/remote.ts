import { defineStrings } from "@/i18n/defineStrings";

export const remote = defineStrings({
  en: {
    title: "Server",
    purpose:
      "Text recognition and background removal run on your own server. It keeps none of your files.",
    address: "Address",
    addressHint: "As the server prints it, such as http://192.168.1.20:3000",
    badAddress: "Enter an address such as http://192.168.1.20:3000",
    token: "Token",
    tokenHint: "Needed when the server is on another device. Never synced.",
    badToken: "A token has no spaces or accents",
    notSet: "No address set",
    test: "Test Connection",
    saved: "Server saved",
    openSettings: "Server Settings",
    connected: {
      "pp-ocrv6": "Connected. The server reads with PP-OCRv6.",
      tesseract: "Connected. The server reads with its built-in engine.",
    },
    pairing: {
      title: "Use this server?",
      message:
        "Files that you read or cut out will be sent to {{address}}. Continue only if that server is yours.",
      confirm: "Use Server",
      badLink:
        "This pairing link is incomplete. Copy it again from the server.",
    },
    refused: "{{reason}}",
    errors: {
      offline: "Needs connection",
      timeout: "The server took longer than 60 seconds.",
      noAddress: "No server is set",
      unreachable: "The server is not answering",
      notOurServer: "Something else answers at the server’s address",
      unauthorized: "The server’s token is missing or wrong",
      busy: "The server is busy. Try again in a moment.",
      internal_error:
        "The server failed on this file. Its log has the details.",
    },
    advice: {
      offline: "Join a network that reaches your server, then try again.",
      setting:
        "Check that your server is running, and that its address and token are set.",
    },
  },
  es: {
    title: "Servidor",
    purpose:
      "El reconocimiento de texto y la eliminación de fondos se hacen en tu propio servidor, que no guarda tus archivos.",
    address: "Dirección",
    addressHint: "La que muestra el servidor, como http://192.168.1.20:3000",
    badAddress: "Escribe una dirección como http://192.168.1.20:3000",
    token: "Token",
    tokenHint:
      "Hace falta si el servidor está en otro dispositivo. Nunca se sincroniza.",
    badToken: "Un token no lleva espacios ni acentos",
    notSet: "Sin dirección",
    test: "Probar conexión",
    saved: "Servidor guardado",
    openSettings: "Ajustes del servidor",
    connected: {
      "pp-ocrv6": "Conectado. El servidor lee con PP-OCRv6.",
      tesseract: "Conectado. El servidor lee con su motor integrado.",
    },
    pairing: {
      title: "¿Usar este servidor?",
      message:
        "Los archivos que leas o recortes se enviarán a {{address}}. Continúa solo si ese servidor es tuyo.",
      confirm: "Usar servidor",
      badLink:
        "Este enlace de vinculación está incompleto. Cópialo de nuevo del servidor.",
    },
    refused: "El servidor respondió: {{reason}}",
    errors: {
      offline: "Necesita conexión",
      timeout: "El servidor tardó más de 60 segundos.",
      noAddress: "No hay ningún servidor configurado",
      unreachable: "El servidor no responde",
      notOurServer: "En la dirección del servidor responde otra cosa",
      unauthorized: "Falta el token del servidor o no es correcto",
      busy: "El servidor está ocupado. Inténtalo en un momento.",
      internal_error:
        "El servidor falló con este archivo. Los detalles están en su registro.",
    },
    advice: {
      offline: "Conéctate a una red que llegue a tu servidor y reinténtalo.",
      setting:
        "Comprueba que tu servidor está en marcha y que has puesto su dirección y su token.",
    },
  },
});
