/** The accounts of the demo shop and of the tests. */
export const LOGINS = {
  owner: { name: "Pauline Ngono", username: "pauline", pin: "2580", role: "admin" },
  clerk: { name: "Samuel", username: "samuel", pin: "5555", role: "clerk" },
  aicha: { name: "Aïcha", username: "aicha", pin: "1111", role: "seller", section: "bakery" },
  brice: { name: "Brice", username: "brice", pin: "2222", role: "seller", section: "bakery" },
  mireille: {
    name: "Mireille",
    username: "mireille",
    pin: "3333",
    role: "seller",
    section: "pastry",
  },
  didier: { name: "Didier", username: "didier", pin: "4444", role: "seller", section: "pastry" },
} as const;
