export const settings = {
  title: "Settings",
  timeZoneHint: "The shop’s days start and end at midnight in this zone.",
  pinLength: "Shortest PIN",
  pinLengthHint: "For new PINs. Those already in use keep working.",
  digits: "{{value}} digits",
  currencyLocked: "Locked, because products are already priced in this currency.",
  saved: "Settings saved",
  unchanged: "No changes to save.",
  serverRequired: "Saving needs the shop server.",
  more: {
    title: "More",
    profile: "Profile, PIN, language, sign out",
    groups: {
      shop: "In the shop",
      reports: "Reports",
      records: "Records",
      configuration: "Set-up",
    },
    links: {
      stock: {
        title: "Shelves",
        hint: "Who is on duty, and what they hold",
      },
      movements: {
        title: "Movements",
        hint: "Receipts and returns, day by day",
      },
      blankSheet: {
        title: "Blank count sheet",
        hint: "To print, for when every phone is flat",
      },
      trace: {
        title: "Trace a loss",
        hint: "Follow one product, unit by unit",
      },
      statement: {
        title: "Monthly statement",
        hint: "A salesperson’s month, to print",
      },
      export: {
        title: "Export",
        hint: "Sessions, movements and sales for Excel",
      },
      audit: {
        title: "Audit log",
        hint: "Who did what, and when",
      },
      verify: {
        title: "Verify records",
        hint: "Check that closed sessions are intact",
      },
      backups: {
        title: "Backups",
        hint: "See the latest and download a copy",
      },
      settings: {
        title: "Settings",
        hint: "Name, time zone, PIN length, currency",
      },
      import: {
        title: "Import a price list",
        hint: "From an Excel or CSV file",
      },
      server: {
        title: "Server",
        hint: "Its address and its clock",
      },
    },
  },
} as const;
