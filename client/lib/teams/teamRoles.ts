export type TeamRole = "owner" | "editor" | "viewer";

export const TEAM_ROLE_LABELS: Record<TeamRole, string> = {
  owner: "Owner",
  editor: "Editor",
  viewer: "Viewer",
};

/** Whether `role` may edit the team's cards and share its own. */
export function canContribute(role: TeamRole): boolean {
  return role === "owner" || role === "editor";
}
