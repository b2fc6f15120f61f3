export const ui = {
  loading: "Loading…",
  clearSearch: "Clear the search",
  dismiss: "Dismiss",
  choose: "Choose…",
  pinLength: "Enter {{min}} to {{max}} digits.",
  error: {
    title: "This could not be loaded",
    description: "Nothing was lost. Try again in a moment.",
  },
  offline: {
    title: "This needs the shop server",
    description: "Check that the server is on and that you are on the shop’s Wi-Fi.",
  },
  screenError: {
    title: "This screen ran into a problem",
    description: "Everything you saved is safe.",
    goHome: "Go to the home screen",
  },
  discard: {
    title: "Leave without saving?",
    description: "What you typed here will be lost.",
    confirm: "Leave",
    cancel: "Keep editing",
  },
  calendar: {
    chooseDay: "Choose a day",
    chooseRange: "Choose the dates",
    previousMonth: "Previous month",
    nextMonth: "Next month",
    previousYear: "Previous year",
    nextYear: "Next year",
    chooseFirstDay: "Tap the first day, then the last.",
    range: "{{from}} to {{to}}",
    rangeTooLong: "Choose {{max}} days at most.",
    apply: "Apply",
  },
} as const;
