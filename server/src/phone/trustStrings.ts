const en = {
  title: "Trust this computer",
  purpose:
    "Do this once, so that your files travel encrypted. The certificate is valid for this computer alone.",
  download: "Download the Certificate",
  apple: "iPhone and iPad",
  appleSteps: [
    "In Safari, download the certificate and tap Allow.",
    "In Settings, tap Profile Downloaded. Check the fingerprint under More Details, then tap Install.",
    "In Settings › General › About › Certificate Trust Settings, turn on Right Click.",
    "Come back to this page.",
  ],
  android: "Android",
  androidSteps: [
    "Download the certificate.",
    "In Settings, search for “CA certificate”. Tap it, then Install anyway, and choose the file.",
    "Search for “Trusted credentials”, and check Right Click’s fingerprint under User.",
    "Come back to this page.",
  ],
  fingerprint:
    "Its SHA-256 fingerprint must match the one on the computer’s screen:",
  waiting: "Waiting for this phone to trust it…",
  trusted: "This phone trusts the computer",
  open: "Open the App",
  openNative: "Pair the native app instead",
};

const es: typeof en = {
  title: "Confía en este ordenador",
  purpose:
    "Hazlo una vez para que tus archivos viajen cifrados. El certificado solo vale para este ordenador.",
  download: "Descargar el certificado",
  apple: "iPhone y iPad",
  appleSteps: [
    "En Safari, descarga el certificado y toca Permitir.",
    "En Ajustes, toca Perfil descargado. Comprueba la huella en Más detalles y toca Instalar.",
    "En Ajustes › General › Información › Ajustes de confianza de los certificados, activa Right Click.",
    "Vuelve a esta página.",
  ],
  android: "Android",
  androidSteps: [
    "Descarga el certificado.",
    "En Ajustes, busca «Certificado de CA». Tócalo, luego Instalar de todas formas, y elige el archivo.",
    "Busca «Credenciales de confianza» y comprueba la huella de Right Click en Usuario.",
    "Vuelve a esta página.",
  ],
  fingerprint:
    "Su huella SHA-256 debe coincidir con la de la pantalla del ordenador:",
  waiting: "Esperando a que este teléfono confíe en él…",
  trusted: "Este teléfono confía en el ordenador",
  open: "Abrir la app",
  openNative: "Vincular la app nativa",
};

export const trustStrings = { en, es };
