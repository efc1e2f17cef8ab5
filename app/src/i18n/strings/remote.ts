import { statusByErrorCode } from "@right-click/common/api/errors";
import { limits } from "@right-click/common/api/limits";
import mapValues from "lodash/mapValues";
import { defineStrings } from "@/i18n/defineStrings";

/** The server words its refusals in English, and knows more of each case. */
const inServersWords = mapValues(
  statusByErrorCode,
  () => "{{reason}}" as const,
);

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
      scan: "Scan Code",
      paste: "Paste Link",
      link: "Pairing link",
      noCode: "No pairing code was found. Take the picture from closer up.",
      badLink:
        "This pairing link is incomplete. Copy it again from the server.",
    },
    weakerEngine: "{{reason}}",
    errors: {
      ...inServersWords,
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
        "On a computer in this network, run “npm run phone” in the app’s folder.\nThen scan its code, or paste its link.",
      localNetwork:
        "On iOS, also turn on Right Click in Settings › Privacy & Security › Local Network.",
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
      scan: "Escanear código",
      paste: "Pegar enlace",
      link: "Enlace de vinculación",
      noCode: "No se encontró ningún código. Haz la foto más de cerca.",
      badLink:
        "Este enlace de vinculación está incompleto. Cópialo de nuevo del servidor.",
    },
    weakerEngine:
      "PP-OCRv6, que lee mejor, no pudo arrancar. El servidor dice por qué al iniciarse.",
    errors: {
      malformed_upload: "El archivo llegó incompleto al servidor.",
      missing_file: "El archivo no llegó al servidor.",
      empty_file: "El archivo está vacío.",
      invalid_field: "El servidor no admite una de las opciones. Actualízalo.",
      unknown_language:
        "El servidor no tiene datos de ese idioma. Se añaden con un archivo .traineddata en MODELS_DIR.",
      page_out_of_range: "El archivo no tiene esa página.",
      forbidden_origin: "El servidor no acepta llamadas desde esta dirección.",
      not_found: "El servidor no tiene esta función. Actualízalo.",
      upload_stalled: "El envío del archivo se detuvo.",
      file_too_large: `El archivo supera el límite de ${limits.fileBytes / 2 ** 20} MB.`,
      too_many_pages: `El archivo es demasiado largo. El límite es de ${limits.pages} páginas.`,
      page_too_large: `Una página supera el límite de ${limits.pixelsPerPage / 1e6} megapíxeles.`,
      unsupported_type:
        "El servidor no admite este tipo de archivo, o su forma de protección.",
      damaged_file: "El archivo está dañado o incompleto.",
      password_required: "Este PDF necesita una contraseña.",
      wrong_password: "La contraseña no abre este PDF.",
      unreadable_script:
        "La página usa una escritura que el servidor no sabe leer. Se añade con un archivo .traineddata en MODELS_DIR.",
      too_many_requests:
        "Se probaron demasiados tokens incorrectos. Espera un minuto.",
      model_unavailable:
        "El servidor no tiene el modelo para quitar fondos, o no puede ejecutarlo.",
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
        "En un ordenador de esta red, ejecuta «npm run phone» en la carpeta de la app.\nLuego escanea su código o pega su enlace.",
      localNetwork:
        "En iOS, activa también Right Click en Ajustes › Privacidad y seguridad › Red local.",
    },
  },
});
