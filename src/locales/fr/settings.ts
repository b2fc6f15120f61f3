import type { settings as english } from "../en/settings";
import type { Translation } from "../translation";

export const settings: Translation<typeof english> = {
  title: "Réglages",
  timeZoneHint: "Les journées de la boutique changent à minuit dans ce fuseau.",
  pinLength: "Longueur minimale du code PIN",
  pinLengthHint: "Pour les nouveaux codes PIN. Les codes actuels restent valables.",
  digits: "{{value}} chiffres",
  currencyLocked: "Verrouillée, car des produits ont déjà un prix dans cette devise.",
  saved: "Réglages enregistrés",
  unchanged: "Aucune modification à enregistrer.",
  serverRequired: "Il faut le serveur de la boutique pour enregistrer.",
  more: {
    title: "Plus",
    profile: "Profil, code PIN, langue, déconnexion",
    groups: {
      shop: "En boutique",
      reports: "Rapports",
      records: "Registres",
      configuration: "Configuration",
    },
    links: {
      stock: {
        title: "Rayons",
        hint: "Qui est en service, avec quel stock",
      },
      movements: {
        title: "Mouvements",
        hint: "Réceptions et retours, par jour",
      },
      blankSheet: {
        title: "Fiche d’inventaire vierge",
        hint: "À imprimer, en cas de panne",
      },
      trace: {
        title: "Retracer une perte",
        hint: "Suivre un produit, unité par unité",
      },
      statement: {
        title: "Relevé mensuel",
        hint: "Le mois d’un vendeur, à imprimer",
      },
      export: {
        title: "Exporter",
        hint: "Les chiffres dans un fichier Excel",
      },
      audit: {
        title: "Journal d’audit",
        hint: "Qui a fait quoi, et quand",
      },
      verify: {
        title: "Vérifier les registres",
        hint: "Contrôler les services clôturés",
      },
      backups: {
        title: "Sauvegardes",
        hint: "Voir et télécharger les copies",
      },
      settings: {
        title: "Réglages",
        hint: "Nom, fuseau, codes PIN, devise",
      },
      import: {
        title: "Importer un tarif",
        hint: "Depuis un fichier Excel ou CSV",
      },
      server: {
        title: "Serveur",
        hint: "Son adresse et son horloge",
      },
    },
  },
};
