import { setCardFields } from "./cardActions";
import { showUndoToast } from "./overlayStore";

/** A `teamId` of null makes the card private. */
export function setCardTeam(
  cardId: string,
  teamId: string | null,
): Promise<void> {
  return setCardFields(cardId, { teamId });
}

export async function shareCard(
  cardId: string,
  teamId: string,
  teamName: string,
): Promise<void> {
  await setCardTeam(cardId, teamId);
  showUndoToast(`Shared with ${teamName}`, () => setCardTeam(cardId, null));
}
