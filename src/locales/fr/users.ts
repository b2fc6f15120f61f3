import type { users as english } from "../en/users";
import type { Translation } from "../translation";

export const users: Translation<typeof english> = {
  title: "Équipe",
  activeCount_one: "{{count}} compte actif",
  activeCount_other: "{{count}} comptes actifs",
  add: "Ajouter un utilisateur",
  noStaff:
    "Ajoutez votre pointeur et vos vendeurs : chacun se connectera avec son propre code PIN.",
  noSelection: {
    title: "Choisissez un utilisateur",
    hint: "Changez son rôle, réinitialisez son code PIN ou débloquez son compte.",
  },
  badges: {
    inactive: "Inactif",
    locked: "Bloqué",
    self: "Vous",
  },
  newUser: "Nouvel utilisateur",
  name: "Nom",
  usernameHint: "À saisir pour se connecter, avec ou sans majuscules.",
  usernameTaken: "Cet identifiant est déjà pris.",
  role: "Rôle",
  roleHints: {
    admin: "Voit tout, fixe les prix et clôture les services.",
    clerk: "Enregistre les réceptions et les retours.",
    seller: "Fait les inventaires et les versements.",
  },
  ownDemotion: "Vous n’aurez plus accès aux écrans de l’administrateur.",
  saved: "Compte « {{name}} » enregistré",
  accessRestored: "{{name}} peut de nouveau se connecter",
  accessRevoked: "{{name}} ne peut plus se connecter",
  pin: {
    lengthRange: "{{min}} à {{max}} chiffres",
    exactLength: "{{max}} chiffres",
    invalid: "Saisissez {{length}}.",
    hint: "{{length}}. Modifiable ensuite dans son profil.",
    reset: "Réinitialiser le code PIN",
    resetHint: "Laissez vide pour garder le code actuel. Un nouveau code a {{length}}.",
    changeOwn: "Changez votre propre code PIN dans votre profil.",
  },
  adminPin: {
    title: "Confirmez avec votre propre code PIN",
    makeAdmin:
      "{{name}} sera administrateur, avec les mêmes droits que vous. Saisissez votre code PIN pour l’autoriser.",
    resetPin: "{{name}} devra se reconnecter partout avec le nouveau code.",
  },
  lock: {
    until: "Bloqué jusqu’à {{time}}.",
    cause: "Trop de codes PIN erronés.",
    unlock: "Débloquer",
  },
  deactivate: {
    label: "Désactiver",
    title: "Désactiver {{name}} ?",
    description: "Ce compte sera déconnecté partout. Vous pourrez le réactiver plus tard.",
  },
  inactiveNotice: "Ce compte est désactivé et ne peut pas se connecter.",
  reactivate: {
    label: "Réactiver",
    title: "Réactiver {{name}} ?",
    description: "Cette personne pourra de nouveau se connecter avec son code PIN.",
  },
};
