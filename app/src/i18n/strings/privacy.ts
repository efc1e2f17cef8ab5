import { defineStrings } from "@/i18n/defineStrings";

export const privacy = defineStrings({
  en: {
    title: "Privacy",
    effects: {
      hide: "Keeps it out of lists, unless Show Hidden is on",
      show: "Puts it back in lists",
      lock: "Stops this app renaming, moving or deleting it",
      unlock: "Lets it be changed again",
      encryptedZip: "Makes a copy that opens only with a password",
    },
  },
  es: {
    title: "Privacidad",
    effects: {
      hide: "Lo quita de las listas, salvo que se muestren los ocultos",
      show: "Lo devuelve a las listas",
      lock: "Impide que esta app lo renombre, mueva o elimine",
      unlock: "Permite cambiarlo de nuevo",
      encryptedZip: "Crea una copia que solo se abre con contraseña",
    },
  },
});
