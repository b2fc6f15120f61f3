import type { review as english } from "../en/review";
import type { Translation } from "../translation";

export const review: Translation<typeof english> = {
  session: "Service",
  optionalNote: "Note (facultative)",
  disputeCount_one: "{{count}} contestation",
  disputeCount_other: "{{count}} contestations",
  queryCount_one: "{{count}} réclamation",
  queryCount_other: "{{count}} réclamations",
  warningCount_one: "{{count}} alerte",
  warningCount_other: "{{count}} alertes",
  list: {
    title: "Services",
    subtitle: "Vérifiez, validez, puis clôturez",
    nothingToReview: "Rien à vérifier",
    nothingToReviewHint: "Un service arrive ici une fois son inventaire de sortie signé.",
    noMatch: "Aucun service ici",
    noMatchHint: "Choisissez un autre état, ou retirez un filtre.",
    noSelection: "Choisissez un service",
    noSelectionHint: "Ses inventaires, mouvements, versements et son journal s’affichent ici.",
  },
  filters: {
    state: "État",
    states: {
      handed_over: "À vérifier",
      validated: "Validés",
      closed: "Clôturés",
      open: "En cours",
      all: "Tous",
    },
    seller: "Vendeur",
    everyone: "Tous",
    days: "Dates",
    remove: "Retirer le filtre {{label}}",
  },
  figures: {
    expectedSoFar: "Attendu jusqu’ici",
    excused: "Justifié",
    remaining: "Non justifié",
    currency: "Montants en {{currency}}",
    rate: "taux de manquant {{rate}}",
  },
  tabs: {
    label: "Partie du service",
    counts: "Inventaires",
    movements: "Mouvements",
    takings: "Versements",
    history: "Journal",
  },
  notices: {
    seal: "Sceau {{seal}}.",
    closed: "Clôturé par {{name}} le {{time}}. Plus rien ne peut y changer.",
    validated: "Validé par {{name}} le {{time}}.",
    handoverWaiting: "La passation est signée et attend le prochain vendeur.",
    quickCountLead: "Un comptage rapide est attendu.",
    quickCount:
      "Le prix a changé pour {{products}}. Ce qui est vendu d’ici au prochain comptage garde l’ancien prix.",
  },
  warnings: {
    count_error: {
      title: "Erreur de comptage.",
      description: "Le comptage dépasse ce que le vendeur a eu : {{products}}.",
    },
    late_movement: {
      title: "Mouvement tardif.",
      description:
        "Une réception ou un retour est arrivé au serveur après l’inventaire qui l’a suivi : {{products}}.",
    },
    reversed_return: {
      title: "Retour annulé.",
      description:
        "Un retour a été annulé ou corrigé, ce qui change la quantité vendue : {{products}}.",
    },
    cancelled_handover: {
      title: "Passation annulée.",
      description:
        "Un inventaire signé a été annulé et le service a continué. Il figure dans le Journal.",
    },
    witnessed_count: {
      title: "Signé par un témoin.",
      description: "Le vendeur était parti : quelqu’un d’autre a signé l’inventaire de sortie.",
    },
    moved_movement: {
      title: "Mouvement passé au vendeur suivant.",
      description: "Il a eu lieu entre l’inventaire de sortie et sa signature : {{products}}.",
    },
    late_takings: {
      title: "Versement tardif.",
      description:
        "Un versement du vendeur est arrivé au serveur après la signature de l’inventaire de sortie.",
    },
    repeated_reference: {
      title: "Référence déjà utilisée.",
      description:
        "Une référence de mobile money avait déjà été saisie. Vérifiez que l’argent est bien arrivé deux fois.",
    },
    price_change_uncounted: {
      title: "Prix changé sans comptage rapide.",
      description:
        "Tout le stock détenu au changement est d’abord compté à l’ancien prix : {{products}}.",
    },
  },
  wait: {
    uncheckedStock_one:
      "Personne n’a recompté l’article resté en rayon ({{qty}}). Mieux vaut attendre pour clôturer.",
    uncheckedStock_other:
      "Personne n’a recompté les {{qty}} articles restés en rayon. Mieux vaut attendre pour clôturer.",
    unsyncedDevice:
      "Le téléphone utilisé par {{name}} ne s’est pas connecté depuis l’inventaire de sortie et peut encore contenir des mouvements. Mieux vaut attendre pour clôturer.",
  },
  dispute: {
    title: "Contestation : {{product}}",
    unruledCount_one: "{{count}} à trancher",
    unruledCount_other: "{{count}} à trancher",
    showMore: "Voir d’autres contestations",
    atEnd:
      "{{outgoingName}} a signé {{outgoingQty}}. {{incomingName}} a compté {{incomingQty}}, à {{price}} pièce.",
    atStart:
      "Avant ce service, {{outgoingName}} a signé {{outgoingQty}}. {{incomingName}} a compté {{incomingQty}}, à {{price}} pièce.",
    returned_one: "{{qty}} a été retourné entre-temps.",
    returned_other: "{{qty}} ont été retournés entre-temps.",
    question: "Qui avait raison ?",
    options: {
      outgoing: "{{outgoingName}}, {{outgoingQty}}",
      incoming: "{{incomingName}}, {{incomingQty}}",
      loss: "Perte boutique",
    },
    cost: "Coûte {{amount}} à {{name}}",
    credit: "Épargne {{amount}} à {{name}}",
    noSellerCost: "Aucun ne paie",
  },
  ruling: {
    titles: {
      outgoing: "{{outgoingName}} avait raison avec {{outgoingQty}}",
      incoming: "{{incomingName}} avait raison avec {{incomingQty}}",
      loss: "Les deux comptages étaient justes",
    },
    description: "{{product}}. Ce que cette décision ajoute au montant attendu de chacun :",
    outgoingSeller: "{{outgoingName}}, en sortie",
    incomingSeller: "{{incomingName}}, en entrée",
    shopLoss: "Perte boutique",
    shopGain: "Gain boutique",
    noChange: "Rien",
    sessionValidated: "Cela modifierait le service validé tenu par {{name}}. Rouvrez-le d’abord.",
    sessionClosed: "Cela modifierait le service clôturé tenu par {{name}}.",
    confirm: "Trancher",
    success: "Décision enregistrée",
  },
  bothWrong: {
    title: "Les deux se sont trompés",
    description:
      "{{product}}. Votre chiffre remplace les deux comptages : {{outgoingQty}} pour {{outgoingName}} et {{incomingQty}} pour {{incomingName}}.",
  },
  query: {
    title: "Réclamation : {{product}}",
    claim: "{{name}} dit en avoir reçu {{claimedQty}}, et non {{bookedQty}}.",
    bookedBy: "Saisie par {{name}} à {{time}}.",
    success: "Réponse enregistrée",
    upheld: {
      option: "Accepter : {{claimedQty}}",
      title: "Accepter la réclamation ?",
      description:
        "{{product}} : la livraison passe de {{bookedQty}} à {{claimedQty}}, et {{name}} répond de {{claimedQty}}.",
      outcome: "Acceptée : la ligne est corrigée à {{claimedQty}}.",
    },
    declined: {
      option: "Rejeter : {{bookedQty}}",
      title: "Rejeter la réclamation ?",
      description: "{{product}} : la livraison est maintenue, et {{name}} répond de {{bookedQty}}.",
      outcome: "Rejetée : la ligne reste à {{bookedQty}}.",
    },
  },
  refused: {
    titles: {
      receipt: "Réception refusée",
      return: "Retour refusé",
      payment: "Versement refusé",
    },
    summary: "{{content}}, saisi par {{name}} le {{time}}.",
    hints: {
      reopened:
        "Cette saisie est arrivée quand le service était validé et ne compte pas dans ces chiffres.",
      validated:
        "Cette saisie ne compte pas dans ces chiffres. Rouvrez le service pour l’enregistrer.",
      closed:
        "Cette saisie ne compte pas dans ces chiffres, et un service clôturé ne peut plus la recevoir.",
    },
    book: "Enregistrer",
    bookTitle: "Enregistrer cette saisie ?",
    bookDescription: "Elle sera datée du {{time}}, et les chiffres seront recalculés.",
    booked: "Saisie enregistrée",
    method: "Moyen de paiement",
    chooseMethod: "Choisissez le moyen de paiement.",
    paymentHint:
      "Ce montant s’ajoute aux versements. S’il devait en remplacer un, modifiez plutôt celui-ci sous Versements.",
    dismiss: "Écarter",
    dismissTitle: "Écarter cette saisie ?",
    dismissDescription: "Les chiffres ne changent pas. Le refus reste dans le journal.",
    dismissed: "Saisie écartée",
  },
  counts: {
    columns: {
      incoming: "Trouvé",
      assigned: "Reçu",
      returned: "Retour",
      stock: "Stock",
      outgoing: "Reste",
      sold: "Vendu",
      expected: "Valeur",
    },
    kinds: {
      incoming: "Inventaire d’entrée",
      interim: "Comptage rapide",
      outgoing: "Inventaire de sortie",
    },
    empty: "Aucun produit dans ce service",
    emptyShelf: "Le rayon était vide",
    hint: "Touchez une ligne pour la corriger.",
    countError: "Erreur de comptage",
    noQuickCount: "Pas de comptage rapide depuis le changement de prix",
    signedIncoming: "{{qty}} signé à l’entrée",
    signedOutgoing: "{{qty}} signé à la sortie",
    witnessedBy: "signé par {{name}}, témoin",
    cancelled: "annulé",
  },
  correction: {
    description: "Le chiffre d’origine est conservé.",
    field: "Chiffre à corriger",
    incoming: {
      option: "Trouvé",
      label: "Bonne quantité à l’entrée",
    },
    outgoing: {
      option: "Restant",
      label: "Bonne quantité à la sortie",
    },
    price: {
      option: "Prix",
      label: "Bon prix",
    },
    wrongPrice: "Prix mal saisi",
    currentCount: "Actuellement {{value}}.",
    currentPrice: "Actuellement {{value}}. Seul ce service est modifié.",
    neighbour: "Corriger aussi pour {{name}}",
    neighbourHint: "Sinon, un écart entre les deux comptages devient une contestation.",
    neighbourReadOnly: "Son service est validé ou clôturé : un écart devient une contestation.",
    confirm: "Corriger",
    success: "Correction enregistrée",
  },
  movements: {
    empty: "Aucun mouvement dans ce service",
  },
  forgotten: {
    noteRequired: "Écrivez une note pour enregistrer.",
    receipt: {
      action: "Ajouter une réception oubliée",
      title: "Réception oubliée",
      effect: "Ces produits compteront comme vendus par {{name}} : le montant attendu augmente.",
    },
    return: {
      action: "Ajouter un retour oublié",
      title: "Retour oublié",
      effect:
        "Ces produits ne compteront plus comme vendus par {{name}} : le montant attendu baisse.",
    },
  },
  history: {
    counts: "Inventaires tels que saisis",
    log: "Ce qui a été fait",
  },
  takings: {
    add: "Ajouter un versement",
  },
  excuse: {
    title: "Justifier un manquant",
    editTitle: "Modifier le montant justifié",
    description: "Le manquant reste de {{amount}}. La part justifiée s’affiche à côté.",
    amount: "Montant",
    reason: "Motif",
    limit: "Vous pouvez justifier {{amount}} au plus.",
    withdrawHint: "Saisissez 0 pour le retirer.",
    success: "Montant justifié enregistré",
  },
  blockers: {
    open: "Ce service pourra être validé une fois terminé.",
    disputes_one: "Tranchez la contestation pour valider ce service.",
    disputes_other: "Tranchez les contestations pour valider ce service.",
    queries_one: "Répondez à la réclamation pour valider ce service.",
    queries_other: "Répondez aux réclamations pour valider ce service.",
    notValidated: "Validez ce service avant de le clôturer.",
  },
  validate: {
    action: "Valider",
    title: "Valider ce service",
    description: "Les versements déclarés pour {{name}} :",
    received: "J’ai bien reçu {{amount}}",
    warningsHeading: "Cochez chaque alerte pour l’accepter.",
    confirmMoneyFirst: "Confirmez que vous avez reçu l’argent.",
    acceptWarningsFirst_one: "Il reste {{count}} alerte à accepter.",
    acceptWarningsFirst_other: "Il reste {{count}} alertes à accepter.",
    success: "Service validé",
  },
  reopen: {
    action: "Rouvrir",
    title: "Rouvrir ce service ?",
    description:
      "Il repasse à vérifier et peut être corrigé. Vous le validerez ensuite de nouveau.",
    success: "Service rouvert",
  },
  close: {
    action: "Clôturer",
    title: "Clôturer ce service",
    description: "Ensuite, personne ne pourra le modifier ni le rouvrir.",
    refusedEntries_one: "{{count}} saisie refusée ne compte pas dans ce service.",
    refusedEntries_other: "{{count}} saisies refusées ne comptent pas dans ce service.",
    success_one: "{{count}} service clôturé",
    success_other: "{{count}} services clôturés",
  },
  batch: {
    lead_one: "{{count}} service sans rien à trancher.",
    lead_other: "{{count}} services sans rien à trancher.",
    invitation: "Clôturez-les ensemble.",
    title: "Clôturer ensemble",
    subtitle: "Services sans rien à trancher",
    empty: "Aucun service n’est prêt à clôturer",
    collected: "Versé {{amount}}",
    selectFirst: "Cochez au moins un service.",
    action_one: "Valider et clôturer {{count}} service",
    action_other: "Valider et clôturer {{count}} services",
    description:
      "Votre code PIN confirme que vous avez reçu cet argent. La clôture est définitive.",
    stale:
      "Un de ces services vient de changer : aucun n’a été clôturé. Annulez et revoyez la liste.",
  },
};
