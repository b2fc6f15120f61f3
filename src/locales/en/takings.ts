export const takings = {
  title: "Takings",
  subtitle: "This session",
  draftSubtitle: "For {{name}}, kept on this phone until the handover is signed",
  form: {
    title: "Record takings",
    editTitle: "Edit takings",
    subtitle: "Leave the change float out",
    method: "Payment method",
    amount: "Amount",
    editHint: "The old figure, {{amount}}, stays in the list, struck out. Enter 0 to cancel it.",
    reference: "Reference (optional)",
    totalAfter: "Total takings will be",
    lateEntry: "Your count is already signed. The administrator will see that this came after it.",
    unchanged: "Nothing has been changed yet.",
    save: "Save takings",
  },
  counter: {
    title: "Count notes and coins",
    count: "How many of {{denomination}}",
  },
  warnings: {
    title: "Is this right?",
    repeatedReference: "The reference {{reference}} has been recorded before.",
    exceedsSales:
      "Takings would be {{total}}, but all that could have been sold is worth {{limit}}.",
    confirm: "Save anyway",
    cancel: "Check again",
  },
  refused: "{{amount}} was not recorded. {{message}}",
  saved: {
    accepted: "{{amount}} recorded",
    pending: "{{amount}} saved on this phone, to be sent",
  },
  list: {
    empty: "No takings recorded.",
    edit: "Edit {{method}}, {{amount}}",
    add: "Add takings",
    replaced: "Replaced",
    reference: "Ref. {{reference}}",
    repeatedReference: "Reference seen before",
  },
  empty: {
    title: "No takings yet",
    description: "Record cash and mobile money as you go, so that nothing is forgotten at the end.",
  },
} as const;
