import type { auth as english } from "../en/auth";
import type { Translation } from "../translation";

export const auth: Translation<typeof english> = {
  username: "Identifiant",
  signIn: {
    title: "Connexion",
    submit: "Se connecter",
    recent: "sur ce téléphone",
    usernameRequired: "Saisissez votre identifiant.",
    wrongCredentials: "Identifiant ou code PIN incorrect.",
    locked: "Compte bloqué.",
    lockCountdown: "Trop de codes PIN erronés. Réessayez dans {{countdown}}.",
  },
  link: {
    online: "Connecté au serveur",
    connecting: "Connexion…",
    offline: "Serveur introuvable",
  },
  connect: {
    title: "Serveur de la boutique",
    subtitle: "Ce téléphone doit être sur le Wi-Fi de la boutique.",
    address: "Adresse du serveur",
    addressHint: "Le serveur l’affiche à son démarrage, par exemple 192.168.1.20:4780.",
    invalidAddress: "Saisissez une adresse comme 192.168.1.20:4780.",
    submit: "Connecter",
    searching: "Recherche du serveur…",
    found: "Serveur trouvé.",
    newShop: "Il n’est pas encore configuré.",
    notFound: "Serveur introuvable sur ce réseau",
    notFoundHint:
      "Vérifiez que le serveur est allumé et que vous êtes sur le Wi-Fi de la boutique.",
    otherServer: {
      title: "Changer de serveur ?",
      description:
        "Ce n’est pas le serveur que ce téléphone utilisait : il faudra vous reconnecter. Les saisies en attente restent sur ce téléphone et ne seront envoyées qu’au serveur précédent.",
      confirm: "Changer de serveur",
    },
  },
  setup: {
    title: "Configurez votre boutique",
    subtitle: "À faire une seule fois, par le propriétaire.",
    businessName: "Nom de la boutique",
    currency: "Devise",
    currencyHint: "Trois lettres. XAF et XOF s’affichent FCFA.",
    timeZone: "Fuseau horaire",
    administrator: "Administrateur",
    name: "Votre nom",
    pinHint: "4 à 6 chiffres, pour vous connecter et clôturer les services.",
    pinConfirmation: "Confirmer le code PIN",
    pinMismatch: "Les deux codes PIN sont différents.",
    submit: "Créer la boutique",
  },
  idleLock: {
    title: "Écran verrouillé",
    subtitle: "{{name}}, saisissez votre code PIN pour reprendre où vous en étiez.",
    submit: "Déverrouiller",
    signOut: "Se déconnecter",
  },
  notFound: {
    title: "Cette page n’existe pas",
    goHome: "Revenir à l’accueil",
  },
  tabs: {
    shelf: "Rayon",
    takings: "Versements",
    sessions: "Services",
    profile: "Profil",
    recordTakings: "Saisir un versement",
    movements: "Mouvements",
    stock: "Rayons",
    addReceipt: "Ajouter une réception",
    dashboard: "Bilan",
    products: "Produits",
    users: "Équipe",
    more: "Plus",
  },
};
