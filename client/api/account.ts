import type { AxiosInstance } from "axios";

import type { User } from "./types";

export type ProfileUpdate = Partial<Pick<User, "displayName" | "role">>;

export async function fetchUser(http: AxiosInstance): Promise<User> {
  const { data } = await http.get<User>("/account");
  return data;
}

export async function updateUser(
  http: AxiosInstance,
  update: ProfileUpdate,
): Promise<User> {
  const { data } = await http.patch<User>("/account", update);
  return data;
}

export async function deleteUser(http: AxiosInstance): Promise<void> {
  await http.delete("/account");
}
