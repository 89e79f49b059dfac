import type { AxiosInstance } from "axios";

import { hasErrorStatus } from "./errors";
import type { Schemas } from "./types";

type TeamResponse = Schemas["TeamResponse"];

export async function fetchTeams(http: AxiosInstance): Promise<TeamResponse[]> {
  try {
    const { data } = await http.get<Schemas["TeamListResponse"]>("/teams");
    return data.teams;
  } catch (error) {
    // The route answers 402 only to a user who has neither a plan nor a team.
    if (hasErrorStatus(error, 402)) return [];
    throw error;
  }
}

export async function createTeam(
  http: AxiosInstance,
  request: Schemas["CreateTeamRequest"],
): Promise<TeamResponse> {
  const { data } = await http.post<TeamResponse>("/teams", request);
  return data;
}

export async function joinTeam(
  http: AxiosInstance,
  request: Schemas["JoinTeamRequest"],
): Promise<TeamResponse> {
  const { data } = await http.post<TeamResponse>("/teams/join", request);
  return data;
}

export async function renameTeam(
  http: AxiosInstance,
  teamId: string,
  request: Schemas["RenameTeamRequest"],
): Promise<TeamResponse> {
  const { data } = await http.patch<TeamResponse>(`/teams/${teamId}`, request);
  return data;
}

export async function replaceInviteCode(
  http: AxiosInstance,
  teamId: string,
): Promise<TeamResponse> {
  const { data } = await http.post<TeamResponse>(
    `/teams/${teamId}/invite-code`,
  );
  return data;
}

export async function dissolveTeam(
  http: AxiosInstance,
  teamId: string,
): Promise<void> {
  await http.delete(`/teams/${teamId}`);
}

export async function updateMember(
  http: AxiosInstance,
  teamId: string,
  userId: string,
  request: Schemas["UpdateMemberRequest"],
): Promise<TeamResponse> {
  const { data } = await http.patch<TeamResponse>(
    `/teams/${teamId}/members/${userId}`,
    request,
  );
  return data;
}

/** With the caller's own `userId`, this leaves the team. */
export async function removeMember(
  http: AxiosInstance,
  teamId: string,
  userId: string,
): Promise<void> {
  await http.delete(`/teams/${teamId}/members/${userId}`);
}
