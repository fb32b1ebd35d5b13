export const TEST_LOGINS = {
  newUser: {
    email: "ana@example.com",
    displayName: "Ana Lopez",
    description: "New user: join with REF123 and Lopez",
  },
  tom: {
    email: "tom@example.com",
    displayName: "Tom Becker",
    description: "Guest, leaves tomorrow",
  },
  jonas: {
    email: "jonas@example.com",
    displayName: "Jonas Keller",
    description: "Guest, in-house",
  },
  yuna: {
    email: "yuna@example.com",
    displayName: "Yuna Seo",
    description: "Guest, arrives today",
  },
  staff: {
    email: "mia@example.com",
    displayName: "Mia Torres",
    description: "Staff",
  },
  manager: {
    email: "marta@example.com",
    displayName: "Marta Silva",
    description: "Manager",
  },
};
