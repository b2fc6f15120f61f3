import type { dashboard as english } from "../en/dashboard";
import type { Translation } from "../translation";

export const dashboard: Translation<typeof english> = {
  title: "Bilan",
  changePeriod: "Période\u00a0: {{period}}",
  returnsByReason: "Retours par motif",
  chart: { title: "Ventes, 7 jours", today: "aujourd’hui" },
  sellers: {
    title: "Vendeurs",
    empty:
      "Aucun service sur cette période. Les vendeurs apparaissent ici dès qu’ils en ouvrent un.",
  },
  setup: {
    title: "Préparez la boutique",
    products: {
      title: "Ajoutez vos produits",
      description: "Saisissez-les avec leurs prix, ou importez un tarif.",
    },
    users: {
      title: "Ajoutez votre équipe",
      description: "Les vendeurs comptent les rayons. Un pointeur saisit les livraisons.",
    },
  },
  decisions: {
    failed: "Les décisions à prendre n’ont pas pu être chargées.",
    locked: { lead: "{{name}}\u00a0: compte bloqué", message: "après trop de codes PIN erronés" },
    disputes: {
      lead_one: "{{count}} contestation",
      lead_other: "{{count}} contestations",
      message: "à trancher",
    },
    deliveryQueries: {
      lead_one: "{{count}} réclamation",
      lead_other: "{{count}} réclamations",
      message: "à traiter",
    },
    refusedEntries: {
      lead_one: "{{count}} saisie refusée",
      lead_other: "{{count}} saisies refusées",
      message: "à examiner",
    },
    sessions: {
      lead_one: "{{count}} service",
      lead_other: "{{count}} services",
      handed_over: "à vérifier",
      validated: "à clôturer",
    },
    unassigned: {
      lead_one: "{{qty}} unité non attribuée.",
      lead_other: "{{qty}} unités non attribuées.",
      message: "Personne n’est en service en {{section}}.",
    },
    quickCount: {
      lead: "Comptage rapide attendu.",
      message_one: "{{name}} n’a pas compté {{product}} depuis son changement de prix.",
      message_other: "{{name}} n’a pas compté {{count}} produits depuis leur changement de prix.",
    },
  },
  products: {
    title: "Totaux par produit",
    total_one: "Total pour {{count}} produit",
    total_other: "Total pour {{count}} produits",
    empty: {
      received: "Rien n’a été reçu",
      returned: "Rien n’a été retourné",
      sold: "Aucune vente n’a été comptée",
      remaining: "Il ne reste aucun stock",
    },
    emptyHint: "Choisissez une autre période ou un autre rayon dans le bilan.",
  },
};
