import type { User } from "@/api/types";

import { TEST_USER_ID } from "./cards";

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: TEST_USER_ID,
    email: "sam@example.com",
    displayName: "Sam Okafor",
    role: "tech",
    plan: "free",
    planExpiresAt: null,
    ...overrides,
  };
}
