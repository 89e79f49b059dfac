/** Input limits. A test compares the schemas that use them with `server/openapi.json`. */
export const LIMITS = {
  shortTextLength: 120,
  longTextLength: 500,
  surgeonNameLength: 80,
  notesLength: 5000,
  emailLength: 254,
  itemNameLength: 200,
  itemQuantity: 99,
  itemsPerCard: 300,
  stepsPerCard: 100,
  orNameLength: 30,
  membersPerCase: 30,
  minDurationMin: 5,
  maxDurationMin: 1440,
  maxReminderMin: 10_080,
  minTemplateTitleLength: 3,
  maxTemplateTitleLength: 80,
} as const;
