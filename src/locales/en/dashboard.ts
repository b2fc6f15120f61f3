export const dashboard = {
  title: "Dashboard",
  changePeriod: "Period: {{period}}",
  returnsByReason: "Returns by reason",
  chart: { title: "Sales, 7 days", today: "today" },
  sellers: {
    title: "Salespeople",
    empty: "No session in this period. Salespeople appear here once they open one.",
  },
  setup: {
    title: "Get the shop ready",
    products: {
      title: "Add your products",
      description: "Type them in with their prices, or import a price list.",
    },
    users: {
      title: "Add your team",
      description: "Salespeople count the shelves. A clerk books the deliveries.",
    },
  },
  decisions: {
    failed: "What needs a decision could not be loaded.",
    locked: { lead: "{{name}} is locked out", message: "after too many wrong PINs" },
    disputes: {
      lead_one: "{{count}} dispute",
      lead_other: "{{count}} disputes",
      message: "to rule on",
    },
    deliveryQueries: {
      lead_one: "{{count}} delivery query",
      lead_other: "{{count}} delivery queries",
      message: "to answer",
    },
    refusedEntries: {
      lead_one: "{{count}} refused entry",
      lead_other: "{{count}} refused entries",
      message: "to look at",
    },
    sessions: {
      lead_one: "{{count}} session",
      lead_other: "{{count}} sessions",
      handed_over: "to review",
      validated: "to close",
    },
    unassigned: {
      lead_one: "{{qty}} unit is unassigned.",
      lead_other: "{{qty}} units are unassigned.",
      message: "Nobody is on duty in {{section}}.",
    },
    quickCount: {
      lead: "Quick count awaited.",
      message_one: "{{name}} has not counted {{product}} since its price changed.",
      message_other: "{{name}} has not counted {{count}} products since their prices changed.",
    },
  },
  products: {
    title: "Totals by product",
    total_one: "Total of {{count}} product",
    total_other: "Total of {{count}} products",
    empty: {
      received: "Nothing was received",
      returned: "Nothing was returned",
      sold: "No sale has been counted",
      remaining: "No stock remains",
    },
    emptyHint: "Choose another period or section on the dashboard.",
  },
} as const;
