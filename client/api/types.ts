import type { components } from "./schema";

export type Schemas = components["schemas"];

export type User = Schemas["UserResponse"];
export type Membership = Schemas["Membership"];
export type ErrorResponse = Schemas["ErrorResponse"];
export type PushChange = Schemas["PushRequest"]["changes"][number];
export type PushResult = Schemas["PushResult"];
export type PullResponse = Schemas["PullResponse"];
export type PulledRecord = PullResponse["records"][number];
export type Account = Pick<PullResponse, "user" | "memberships">;
