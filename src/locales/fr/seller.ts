import type { seller as english } from "../en/seller";
import type { Translation } from "../translation";

export const seller: Translation<typeof english> = {
  profile: {
    title: "Profil",
    language: "Langue",
    changePin: "Changer mon code PIN",
    currentPin: "Code PIN actuel",
    newPin: "Nouveau code PIN",
    pinConfirmation: "Confirmer le nouveau code",
    exactPinLength: "Saisissez {{length}} chiffres.",
    pinMismatch: "Les deux codes ne sont pas identiques.",
    pinChanged: "Votre code PIN est changé",
    signOut: "Se déconnecter",
    signOutHint: "Déconnectez-vous avant de prêter cet appareil.",
    sellerSignOutHint:
      "Déconnectez-vous pour prêter ce téléphone. Cela ne termine pas votre service.",
    unsent_one: "{{count}} de vos saisies attend. Elle partira même si vous vous déconnectez.",
    unsent_other:
      "{{count}} de vos saisies attendent. Elles partiront même si vous vous déconnectez.",
  },
};
