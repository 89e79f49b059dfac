import type { Card } from "../cards/cardSchema";
import type { TeamRole } from "./teamRoles";

export interface CardAccess {
  userId: string | undefined;
  hasPaidPlan: boolean;
  memberships: readonly { teamId: string; role: TeamRole }[];
  /** Cards whose last edit the server answered with 403. */
  readOnlyCardIds: ReadonlySet<string>;
}

export type ReadOnlyReason = "viewer" | "plan-expired" | "access-revoked";

export interface CardPermissions {
  canEdit: boolean;
  /** Also governs restoring. */
  canDelete: boolean;
  /** Ignores the plan: a free user is offered sharing, and then an upgrade. */
  canShare: boolean;
  canUnshare: boolean;
  readOnlyReason: ReadOnlyReason | null;
}

/** Mirrors the server's rules, so that the app offers only the actions that will sync. */
export function getCardPermissions(
  card: Card,
  access: CardAccess,
): CardPermissions {
  const isOwner = card.ownerId === access.userId;
  if (card.teamId === null) {
    // Another user's private card is one that was just unshared and awaits its removal.
    const readOnlyReason = isOwner ? null : "access-revoked";
    return {
      canEdit: isOwner,
      canDelete: isOwner,
      canShare: isOwner,
      canUnshare: false,
      readOnlyReason,
    };
  }
  const role = access.memberships.find(
    ({ teamId }) => teamId === card.teamId,
  )?.role;
  const canManage = isOwner || (role === "owner" && access.hasPaidPlan);
  const readOnlyReason = findReadOnlyReason(card, role, access);
  return {
    canEdit: readOnlyReason === null,
    canDelete: canManage && access.hasPaidPlan,
    canShare: false,
    canUnshare: canManage,
    readOnlyReason,
  };
}

function findReadOnlyReason(
  card: Card,
  role: TeamRole | undefined,
  access: CardAccess,
): ReadOnlyReason | null {
  if (role === "viewer") return "viewer";
  // The user's own card can be shared with a new team before that membership is pulled.
  if (role === undefined && card.ownerId !== access.userId)
    return "access-revoked";
  if (!access.hasPaidPlan) return "plan-expired";
  return access.readOnlyCardIds.has(card.id) ? "access-revoked" : null;
}
