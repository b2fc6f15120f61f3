import type { ui as english } from "../en/ui";
import type { Translation } from "../translation";

export const ui: Translation<typeof english> = {
  loading: "Chargement…",
  clearSearch: "Effacer la recherche",
  dismiss: "Fermer la fenêtre",
  choose: "Choisir…",
  pinLength: "Saisissez {{min}} à {{max}} chiffres.",
  error: {
    title: "Chargement impossible",
    description: "Rien n’est perdu. Réessayez dans un instant.",
  },
  offline: {
    title: "Le serveur de la boutique est nécessaire",
    description: "Vérifiez que le serveur est allumé et que vous êtes sur le Wi-Fi de la boutique.",
  },
  screenError: {
    title: "Cet écran a rencontré un problème",
    description: "Tout ce que vous avez enregistré est conservé.",
    goHome: "Revenir à l’accueil",
  },
  discard: {
    title: "Quitter sans enregistrer ?",
    description: "Ce que vous avez saisi ici sera perdu.",
    confirm: "Quitter",
    cancel: "Continuer la saisie",
  },
  calendar: {
    chooseDay: "Choisir un jour",
    chooseRange: "Choisir les dates",
    previousMonth: "Mois précédent",
    nextMonth: "Mois suivant",
    previousYear: "Année précédente",
    nextYear: "Année suivante",
    chooseFirstDay: "Touchez le premier jour, puis le dernier.",
    range: "Du {{from}} au {{to}}",
    rangeTooLong: "Choisissez {{max}} jours au plus.",
    apply: "Appliquer",
  },
};
