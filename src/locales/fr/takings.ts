import type { takings as english } from "../en/takings";
import type { Translation } from "../translation";

export const takings: Translation<typeof english> = {
  title: "Versements",
  subtitle: "Service en cours",
  draftSubtitle: "Pour {{name}}, sur ce téléphone jusqu’à la signature de la passation",
  form: {
    title: "Saisir un versement",
    editTitle: "Modifier le versement",
    subtitle: "Sans le fond de caisse",
    method: "Moyen de paiement",
    amount: "Montant",
    editHint:
      "L’ancien montant, {{amount}}, reste barré dans la liste. Saisissez 0 pour l’annuler.",
    reference: "Référence (facultative)",
    totalAfter: "Le total versé sera de",
    lateEntry:
      "Votre inventaire est déjà signé. L’administrateur verra que ce versement est venu après.",
    unchanged: "Rien n’a encore été modifié.",
    save: "Enregistrer le versement",
  },
  counter: {
    title: "Compter les billets et les pièces",
    count: "Combien de {{denomination}}",
  },
  warnings: {
    title: "Est-ce bien cela ?",
    repeatedReference: "La référence {{reference}} a déjà été saisie.",
    exceedsSales:
      "Le total versé serait de {{total}}, alors que tout ce qui pouvait être vendu vaut {{limit}}.",
    confirm: "Enregistrer quand même",
    cancel: "Vérifier",
  },
  refused: "Le versement de {{amount}} n’a pas été enregistré. {{message}}",
  saved: {
    accepted: "Versement de {{amount}} enregistré",
    pending: "Versement de {{amount}} gardé sur ce téléphone, à envoyer",
  },
  list: {
    empty: "Aucun versement.",
    edit: "Modifier {{method}}, {{amount}}",
    add: "Ajouter un versement",
    replaced: "Remplacé",
    reference: "Réf. {{reference}}",
    repeatedReference: "Référence déjà utilisée",
  },
  empty: {
    title: "Pas encore de versement",
    description:
      "Saisissez les espèces et le mobile money au fur et à mesure, pour ne rien oublier à la fin.",
  },
};
