export const handover = {
  step: {
    handover: "Step {{step}} of 4",
    closing: "Step {{step}} of 3",
  },
  outgoing: {
    title: "Count what is left",
    unavailable: "Nobody is on duty",
  },
  witnessed: {
    title: "Count for {{name}}",
    subtitle: "A witness signs",
    unavailable: "You are already on duty",
  },
  takings: {
    title: "Check your takings",
    description:
      "Record all the money of this session before you sign. Leave the change float out.",
    add: "Add takings",
    confirm: "My takings are all in",
  },
  review: {
    title: "Review and sign",
    ending: "How the session ends",
    endings: { handover: "Handover", closing: "Closing time" },
    finishedAt: "{{name}} finished this count at {{time}} ({{age}}). It is booked at that time.",
    questioned_one: "{{count}} figure is above the stock on record. You can still sign.",
    questioned_other: "{{count}} figures are above the stock on record. You can still sign.",
    laterMovements: {
      handover:
        "Stock moved after this count ({{names}}). That goes to the next seller. Recount if it is already in the figures.",
      closing:
        "Stock moved after this count ({{names}}), so it must be counted again. If a colleague has been selling since, choose Handover.",
    },
    recountMoved: "Recount what moved",
  },
  reopen: {
    action: "Change",
    title: "Change this count?",
    description:
      "It was finished on {{time}}. Once changed, it counts as made now, so every line must match the shelf as it is now. Do not change it if the shelf has passed to someone else since.",
  },
  sign: {
    own: "Sign with my PIN",
    byWitness: "Sign as a witness",
    sellerLeft: "{{name}} has left: a witness signs",
    title: "{{name}}, sign your count",
    witnessTitle: "Sign for {{name}}",
    witness: "Witness",
    witnessRequired: "Choose the clerk or administrator who signs.",
    confirm: "Sign",
    descriptions: {
      handover: "A signed count cannot be changed. The next seller checks it.",
      closing: "A signed count cannot be changed. It ends the session.",
      incoming: "You sign for this count and these deliveries. The phone then becomes yours.",
    },
  },
  signed: {
    ownTitle: "Your count is signed",
    title: "The count is signed",
    witnessed: "{{witness}} signed for {{name}}.",
    waiting: "The next seller can now check it on their phone.",
    corrections_one: "The next seller corrected {{count}} line.",
    corrections_other: "The next seller corrected {{count}} lines.",
    passPhone: "Pass the phone to the next seller",
    continue: "Continue the handover",
  },
  picker: {
    title: "Who takes over?",
    subtitle: "Pick your name",
    emptyTitle: "No other seller in this section",
    emptyDescription: "Ask the administrator to add one, or end the session with Closing time.",
  },
  check: {
    title: "Check {{name}}’s count",
    subtitle: "Step 4 of 4 · you are {{name}}",
    changeSeller: "I am not {{name}}",
    reviewTitle: "Sign for the shelf",
    unavailable: "No handover is waiting",
  },
  cancel: {
    action: "Cancel the handover",
    title: "Cancel this handover?",
    description:
      "The session goes on, and the shelf will have to be counted again. The cancelled count stays on record.",
    confirm: "Cancel it",
    keep: "Keep it",
    done: "Handover cancelled",
  },
  offline: {
    notice: "Signing needs the shop server. This count is kept on this phone until it is back.",
    signLater: "Sign later",
    startServing: "Start serving, sign later",
  },
  unsigned: {
    greeting: "Hello, {{name}}",
    subtitle: "{{section}} · serving since {{time}}",
    takings: "Takings so far",
    takingsCaption: "{{currency}} · kept on this phone",
    lead: "The handover is not signed yet.",
    offline: "Keep serving, and sign when the shop server is back. Do not sign out until then.",
    online: "Sign it now. It is booked at the time of the counts.",
    signFirst: "{{name}} signs first",
    seeCount: "See my count",
    signNow: "{{name}} signs now",
    secondChange:
      "Another change of service before the server is back? Count it on the paper sheet, and give that to the administrator.",
  },
  offer: {
    screenTitle: "Take over",
    title: "{{name}}’s session was still open",
    unsigned:
      "Your count of {{time}} can end that session and start yours, if it covered everything on the shelf. A clerk or an administrator signs for {{name}}. If {{name}} also counted, have that count signed first.",
    signed:
      "{{name}} has now signed a count. Yours of {{time}} can serve as the check of it, and your session starts at that time.",
    accept: "Use my count of {{time}}",
    tooEarly: "Your count is from before that session began.",
    decline: "Count again now",
  },
  unbooked: {
    own: "{{amount}} of your takings on this phone are not booked.",
    colleague: "{{name}} has takings on this phone that are not booked, and must sign in here.",
    title: "Takings not booked",
    description:
      "You entered these before signing a handover that was then cancelled, or finished on another phone.",
    add: "Add them to my latest session",
    noSession: "Open a session first, or give these amounts to the administrator.",
    discard: "Already booked: erase them",
  },
} as const;
