import type { session as english } from "../en/session";
import type { Translation } from "../translation";

export const session: Translation<typeof english> = {
  handingOver: "En passation",
  seal: "Sceau",
  withNote: "{{text}} : « {{note}} »",
  excuseVoided: "Remplacé ou retiré",
  period: {
    open: "depuis {{from}}",
    ended: "{{from}} à {{to}}",
  },
  result: {
    soldSoFar: "Vendu jusqu’ici",
    expectedSoFar: "Attendu jusqu’ici",
    itemCount_one: "{{quantity}} article",
    itemCount_other: "{{quantity}} articles",
    shortfallRate: "{{rate}} de l’attendu",
    surplusDetail: "Versé en plus de l’attendu",
    balanced: "Aucun manquant",
    balancedDetail: "Les versements correspondent aux ventes",
    excused: "Justifié",
    remainingShortfall: "Non justifié",
  },
  explanation: {
    title: "Le détail du calcul",
    introduction:
      "Ce qui a quitté le rayon sans être retourné compte comme vendu. Sa valeur est le montant attendu.",
    openIntroduction:
      "Le service est en cours. Ces chiffres reposent sur le dernier comptage de chaque produit.",
    products: "Vendu, produit par produit",
    noProducts: "Aucun produit dans ce service",
    noMatch: "Aucun produit ne porte ce nom",
  },
  sum: {
    found_one: "{{quantity}} trouvé",
    found_other: "{{quantity}} trouvés",
    received_one: "{{quantity}} reçu",
    received_other: "{{quantity}} reçus",
    returned_one: "{{quantity}} retourné",
    returned_other: "{{quantity}} retournés",
    left_one: "{{quantity}} restant",
    left_other: "{{quantity}} restants",
    sold_one: "{{quantity}} vendu",
    sold_other: "{{quantity}} vendus",
  },
  remarks: {
    correction: {
      incoming: "Le trouvé a été corrigé de {{from}} à {{to}} par {{author}}",
      outgoing: "Le restant a été corrigé de {{from}} à {{to}} par {{author}}",
      price: "Le prix a été corrigé de {{from}} à {{to}} par {{author}}",
    },
    ruling: {
      incoming: "Le trouvé est {{to}}, et non {{from}} : {{admin}} a donné raison à {{name}}.",
      outgoing: "Le restant est {{to}}, et non {{from}} : {{admin}} a donné raison à {{name}}.",
    },
    lateDelivery:
      "Le trouvé est {{to}}, et non {{from}} comme signé : ce comptage incluait une livraison saisie en retard, qui figure dans le reçu et n’est pas comptée deux fois.",
    unruledDispute:
      "{{name}} a compté {{quantity}}. Le chiffre ci-dessus vaut jusqu’à la décision.",
    priceChange:
      "Le prix est passé de {{from}} à {{to}} à {{time}}. Le stock d’alors, vendu avant le comptage suivant, garde l’ancien prix.",
    countError: "Erreur de comptage : il reste plus que ce qui a été trouvé et reçu.",
  },
  changes: {
    title: "Modifié après la signature",
    sameAmounts: "Les montants n’ont pas changé.",
    causes: {
      late_movement: "Livraison ou retour saisi en retard",
      movement_correction: "Livraison ou retour corrigé",
      payment: "Versement ajouté ou modifié",
      ruling: "Contestation tranchée",
      count_correction: "Comptage corrigé",
      price_correction: "Prix corrigé",
      excuse: "Montant justifié modifié",
    },
  },
  disputes: {
    title: "Contestations",
    counts: "{{outgoingName}} a laissé {{outgoingQty}}, {{incomingName}} a trouvé {{incomingQty}}.",
    countsWithReturn:
      "{{outgoingName}} a laissé {{outgoingQty}}, moins {{returnedQty}} en retour depuis. {{incomingName}} a trouvé {{incomingQty}}.",
    unruled: "En attente de décision",
    sellerWasRight: "{{name}} avait raison",
    loss: "Les deux avaient raison : perte de la boutique",
    possibleEffect:
      "Votre chiffre vaut pour l’instant. Si l’autre est retenu : {{amount}} sur l’attendu.",
    effect: "Votre montant attendu a changé de {{amount}}.",
    noEffect: "Votre résultat ne change pas.",
  },
  queries: {
    title: "Réclamations",
    claim: "Reçu {{claimed}}, et non {{booked}}",
    unanswered: "En attente de réponse",
    upheld: "Acceptée : ligne corrigée à {{claimed}}",
    declined: "Rejetée : la ligne reste à {{booked}}",
  },
  slip: {
    action: "Imprimer ou partager",
    title: "Fiche de passation",
    outgoingSeller: "Vendeur sortant",
    incomingSeller: "Vendeur entrant",
    witness: "Témoin",
    notSignedYet: "Pas encore signé",
    noSuccessor: "Personne n’a pris la relève",
    state: "État",
    result: "Résultat",
    issuedAt: "Chiffres au {{time}}",
    failed: "La fiche n’a pas pu être imprimée ou partagée. Réessayez.",
  },
};
