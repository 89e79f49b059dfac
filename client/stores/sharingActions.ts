import { showUndoToast } from "./overlayStore";
import { writeRecords } from "./recordStore";

/** A `teamId` of null makes the card private. */
export function setCardTeam(
  cardId: string,
  teamId: string | null,
): Promise<void> {
  return writeRecords([
    { type: "card", id: cardId, update: () => ({ teamId }) },
  ]);
}

export async function shareCard(
  cardId: string,
  teamId: string,
  teamName: string,
): Promise<void> {
  await setCardTeam(cardId, teamId);
  showUndoToast(`Shared with ${teamName}`, () => setCardTeam(cardId, null));
}
