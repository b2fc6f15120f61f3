import type { system as english } from "../en/system";
import type { Translation } from "../translation";

export const system: Translation<typeof english> = {
  backups: {
    title: "Sauvegardes",
    lastBackup: "Dernière sauvegarde : {{age}}",
    none: "Aucune sauvegarde pour l’instant",
    noneHint: "Le serveur en fait une tout seul chaque jour.",
    failed: "La dernière sauvegarde a échoué.",
    overdue: "Aucune sauvegarde depuis le {{day}}.",
    overdueHint: "Sauvegardez maintenant, et vérifiez la date du serveur.",
    failureReasons: {
      program_missing:
        "Il manque au serveur pg_dump, le programme de sauvegarde de PostgreSQL. Demandez à la personne qui a installé Fournil de l’ajouter.",
      disk_full: "Le disque de sauvegarde est plein. Libérez de la place, puis recommencez.",
      directory_unwritable:
        "Le serveur ne peut pas écrire dans son dossier de sauvegarde. Vérifiez que le disque est branché.",
      other:
        "Réessayez. En cas de nouvel échec, demandez à la personne qui a installé Fournil de lire son journal.",
    },
    backUpNow: "Sauvegarder maintenant",
    running: "Sauvegarde en cours…",
    offline: "Les sauvegardes ont besoin du serveur de la boutique.",
    copyLead: "Gardez une copie hors de la boutique.",
    copyHint:
      "Le serveur sauvegarde chaque jour, mais un incendie ou un vol emporterait aussi ses sauvegardes. Téléchargez-en une par semaine.",
    listTitle: "Sur le serveur",
    count_one: "{{count}} sauvegarde",
    count_other: "{{count}} sauvegardes",
    kilobytes: "{{size}} ko",
    megabytes: "{{size}} Mo",
    download: "Télécharger",
    downloadLabel: "Télécharger la sauvegarde du {{date}}",
    downloadTitle: "Télécharger cette sauvegarde",
    downloadHint:
      "{{date}}, {{size}}. Elle contient toutes les données de la boutique et permet de retrouver les codes PIN du personnel. Ne la confiez à personne.",
    downloaded: "Sauvegarde téléchargée",
  },
  verify: {
    title: "Vérifier les registres",
    introTitle: "Un service clôturé a-t-il été modifié ?",
    intro:
      "La clôture scelle les inventaires, les mouvements et les versements d’un service. Ce contrôle compare chaque service clôturé à son sceau. Il ne modifie rien.",
    start: "Vérifier les registres",
    restart: "Vérifier à nouveau",
    resume: "Reprendre",
    offline: "Ce contrôle a besoin du serveur de la boutique.",
    running: "Contrôle des services clôturés…",
    interrupted: "Le contrôle n’est pas terminé",
    progress: "{{verified}} sur {{total}}",
    emptyTitle: "Aucun service clôturé",
    emptyHint: "Un service est scellé à sa clôture. Revenez après en avoir clôturé un.",
    intact_one: "Le service clôturé est conforme à son sceau",
    intact_other: "Les {{total}} services clôturés sont conformes à leur sceau",
    latestSeal: "Dernier sceau",
    sealLead: "Notez ce sceau.",
    sealHint:
      "Une personne qui contrôle le serveur pourrait refaire tous les sceaux. Si ce service affiche plus tard le même sceau et que le contrôle réussit, rien de ce qui est clôturé à ce jour n’a changé.",
    opened: "Ouvert le {{date}}",
    closed: "Clôturé le {{date}}",
    unknownSession: "Service inconnu",
    mismatches: {
      altered: "Ce service a été modifié après sa clôture",
      deleted: "Ce service clôturé a été supprimé",
      seal_missing: "Ce service clôturé a perdu son sceau",
      previous_deleted: "Le service clôturé juste avant celui-ci a été supprimé",
    },
    mismatchHint: "C’est le premier qui n’est pas conforme. Les suivants peuvent aussi différer.",
    adviceLead: "L’application ne le permet pas.",
    advice:
      "La modification a été faite sur le serveur lui-même. Téléchargez dès maintenant les anciennes sauvegardes, comparez le service à sa fiche imprimée et appelez la personne qui a installé Fournil.",
  },
  server: {
    title: "Serveur",
    addressTitle: "Connecter un téléphone",
    addressHint:
      "Rejoignez le Wi-Fi de la boutique, puis scannez le code avec l’appareil photo, ou saisissez l’adresse dans l’application.",
    qrLabel: "Code QR de {{address}}",
    loopback:
      "Seul le serveur lui-même peut utiliser cette adresse. Branchez-le au réseau de la boutique, ou appelez la personne qui a installé Fournil.",
  },
  clock: {
    title: "Date et heure",
    server: "Serveur",
    device: "Cet appareil",
    correct: "Le serveur et cet appareil sont à la même heure.",
    ahead: "L’horloge du serveur avance de {{duration}} sur cet appareil.",
    behind: "L’horloge du serveur retarde de {{duration}} sur cet appareil.",
    seeHow: "Voir comment la régler.",
    consequence: "Les saisies et les rapports prennent la date du serveur.",
    checkDevice: "1. Si cet appareil n’est pas à l’heure, corrigez-le dans ses propres réglages.",
    typeCommands: "2. Sinon, tapez ces deux lignes sur le serveur :",
    restartServer:
      "3. Redémarrez ensuite le serveur chaque matin avant l’ouverture, jusqu’à ce que cet avis disparaisse. Son horloge ne recule jamais avant sa dernière saisie.",
    day_one: "{{count}} jour",
    day_other: "{{count}} jours",
    hour_one: "{{count}} heure",
    hour_other: "{{count}} heures",
    minute_one: "{{count}} minute",
    minute_other: "{{count}} minutes",
  },
};
