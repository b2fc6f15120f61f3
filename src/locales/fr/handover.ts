import type { handover as english } from "../en/handover";
import type { Translation } from "../translation";

export const handover: Translation<typeof english> = {
  step: {
    handover: "Étape {{step}}/4",
    closing: "Étape {{step}}/3",
  },
  outgoing: {
    title: "Comptez le restant",
    unavailable: "Personne n’est en service",
  },
  witnessed: {
    title: "Comptez pour {{name}}",
    subtitle: "Avec un témoin",
    unavailable: "Vous êtes déjà en service",
  },
  takings: {
    title: "Vos versements",
    description:
      "Enregistrez tout l’argent de ce service avant de signer, sans compter le fond de caisse.",
    add: "Ajouter un versement",
    confirm: "Tout est versé",
  },
  review: {
    title: "Relisez et signez",
    ending: "Fin du service",
    endings: { handover: "Passation", closing: "Fermeture" },
    finishedAt:
      "{{name}} a terminé cet inventaire à {{time}} ({{age}}). C’est cette heure qui compte.",
    questioned_one: "{{count}} chiffre dépasse le stock connu. Vous pouvez quand même signer.",
    questioned_other: "{{count}} chiffres dépassent le stock connu. Vous pouvez quand même signer.",
    laterMovements: {
      handover:
        "Le stock a bougé après cet inventaire ({{names}}). Cela revient à la relève. Recomptez si c’est déjà dans les chiffres.",
      closing:
        "Le stock a bougé après cet inventaire ({{names}}) : il faut le recompter. Si un collègue a vendu depuis, choisissez Passation.",
    },
    recountMoved: "Recompter ce qui a bougé",
  },
  reopen: {
    action: "Modifier",
    title: "Modifier cet inventaire ?",
    description:
      "Il a été terminé le {{time}}. Une fois modifié, il sera daté de maintenant : chaque ligne doit correspondre au rayon actuel. Ne le modifiez pas si quelqu’un d’autre a repris le rayon depuis.",
  },
  sign: {
    own: "Signer avec mon code PIN",
    byWitness: "Signer comme témoin",
    sellerLeft: "{{name}} n’est plus là : un témoin signe",
    title: "{{name}}, signez votre inventaire",
    witnessTitle: "Signer pour {{name}}",
    witness: "Témoin",
    witnessRequired: "Choisissez le pointeur ou l’administrateur qui signe.",
    confirm: "Signer",
    descriptions: {
      handover: "Un inventaire signé ne se modifie plus. La relève le vérifiera.",
      closing: "Un inventaire signé ne se modifie plus. Il met fin au service.",
      incoming:
        "Vous signez pour cet inventaire et ces livraisons. Le téléphone passe à votre nom.",
    },
  },
  signed: {
    ownTitle: "Votre inventaire est signé",
    title: "L’inventaire est signé",
    witnessed: "{{witness}} a signé pour {{name}}.",
    waiting: "La relève peut maintenant le vérifier sur son téléphone.",
    corrections_one: "La relève a corrigé {{count}} ligne.",
    corrections_other: "La relève a corrigé {{count}} lignes.",
    passPhone: "Passer le téléphone à la relève",
    continue: "Continuer la passation",
  },
  picker: {
    title: "Qui prend la relève ?",
    subtitle: "Choisissez votre nom",
    emptyTitle: "Aucun autre vendeur dans ce rayon",
    emptyDescription:
      "Demandez à l’administrateur d’en ajouter un, ou terminez le service par une fermeture.",
  },
  check: {
    title: "Vérifiez après {{name}}",
    subtitle: "Étape 4/4 · vous êtes {{name}}",
    changeSeller: "Je ne suis pas {{name}}",
    reviewTitle: "Signez pour le rayon",
    unavailable: "Aucune passation en attente",
  },
  cancel: {
    action: "Annuler la passation",
    title: "Annuler cette passation ?",
    description:
      "Le service continue, et il faudra recompter le rayon. L’inventaire annulé reste dans l’historique.",
    confirm: "L’annuler",
    keep: "La garder",
    done: "Passation annulée",
  },
  offline: {
    notice: "Pour signer, il faut le serveur. L’inventaire reste sur ce téléphone en attendant.",
    signLater: "Signer plus tard",
    startServing: "Servir, et signer plus tard",
  },
  unsigned: {
    greeting: "Bonjour, {{name}}",
    subtitle: "{{section}} · depuis {{time}}",
    takings: "Déjà versé",
    takingsCaption: "{{currency}} · gardé sur ce téléphone",
    lead: "La passation n’est pas encore signée.",
    offline:
      "Continuez à servir, et signez au retour du serveur. Ne vous déconnectez pas d’ici là.",
    online: "Signez-la maintenant. Elle sera datée de l’heure des inventaires.",
    signFirst: "{{name}} signe d’abord",
    seeCount: "Voir mon inventaire",
    signNow: "{{name}} signe maintenant",
    secondChange:
      "Une autre passation avant le retour du serveur ? Faites-la sur la fiche papier, et remettez celle-ci à l’administrateur.",
  },
  offer: {
    screenTitle: "Prendre la relève",
    title: "{{name}} était encore en service",
    unsigned:
      "Votre inventaire de {{time}} peut terminer ce service et ouvrir le vôtre, s’il couvrait tout le rayon. Un pointeur ou un administrateur signe pour {{name}}. Si {{name}} a aussi compté, faites d’abord signer son inventaire.",
    signed:
      "{{name}} a maintenant signé un inventaire. Le vôtre, de {{time}}, peut servir de vérification, et votre service commence à cette heure-là.",
    accept: "Utiliser mon inventaire de {{time}}",
    tooEarly: "Votre inventaire date d’avant le début de ce service.",
    decline: "Recompter maintenant",
  },
  unbooked: {
    own: "{{amount}} de vos versements sont restés sur ce téléphone.",
    colleague: "{{name}} a des versements restés sur ce téléphone, et doit s’y connecter.",
    title: "Versements non enregistrés",
    description:
      "Vous les avez saisis avant de signer une passation qui a ensuite été annulée, ou terminée sur un autre téléphone.",
    add: "Les ajouter à mon dernier service",
    noSession: "Ouvrez d’abord un service, ou donnez ces montants à l’administrateur.",
    discard: "Déjà enregistrés : les effacer",
  },
};
