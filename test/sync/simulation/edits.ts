import { randomUUID } from "node:crypto";

import type { Card, CardData } from "@/lib/cards/cardSchema";
import type { Case, CaseData } from "@/lib/cases/caseSchema";
import type { RecordByType, RecordType } from "@/storage/recordEntry";
import { buildCase, buildMilestone } from "@test/factories/cases";

import type { TestDevice } from "../testDevice";
import type { Edit } from "./schedules";
import { createCaseId, type SimulationState } from "./simulationState";

/** PostgreSQL cannot store NUL, so the server rejects a change that holds it. */
export const INVALID_TEXT = "\u0000";

interface EditContext {
  state: SimulationState;
  device: TestDevice;
  targetIndex: number;
  marker: string;
  now: string;
}

function selectTarget<Type extends RecordType>(
  { state, device, targetIndex }: EditContext,
  type: Type,
): RecordByType[Type] | undefined {
  const recordsById = new Map(
    device.listRecords(type).map((record) => [record.id, record]),
  );
  for (const id of recordsById.keys()) state.knownIds.add(id);
  const ids = [...state.knownIds].filter((id) => recordsById.has(id));
  return recordsById.get(ids[targetIndex % ids.length]);
}

async function updateCard(
  context: EditContext,
  getValues: (card: Card) => Partial<CardData>,
): Promise<Card | undefined> {
  const { state, device } = context;
  const card = selectTarget(context, "card");
  if (!card) return undefined;
  state.cardWrites.push({ cardId: card.id, device });
  // A user has to restore a deleted card before changing it.
  await device.updateCard(card.id, { deletedAt: null, ...getValues(card) });
  return card;
}

async function updateCase(
  context: EditContext,
  getValues: (current: Case) => Partial<CaseData>,
): Promise<Case | undefined> {
  const target = selectTarget(context, "case");
  if (target) await context.device.updateCase(target.id, getValues(target));
  return target;
}

function appendStep({ steps }: Card, id: string): Card["steps"] {
  return [...steps, { id, order: steps.length, text: "Count sponges" }];
}

function openEditor(context: EditContext): void {
  const { state, device } = context;
  const card = selectTarget(context, "card");
  if (!card || card.deletedAt || state.openEditors.has(device)) return;
  // A draft keeps its base as JSON, across restarts.
  state.openEditors.set(
    device,
    JSON.parse(JSON.stringify(device.engine.getCardEditBase(card.id))),
  );
}

const EDITS: Record<Edit["name"], (context: EditContext) => unknown> = {
  async createCard({ state, device, marker }) {
    const cardId = await device.createCard({ notes: marker });
    state.cardWrites.push({ cardId, device });
    state.confirmedMarkers.push({ marker });
  },
  async addCardStep(context) {
    const { state, marker } = context;
    const card = await updateCard(context, (current) => ({
      steps: appendStep(current, marker),
    }));
    if (card) state.confirmedMarkers.push({ marker });
  },
  openEditor,
  async saveEditor(context) {
    const { state, device, marker } = context;
    openEditor(context);
    const base = state.openEditors.get(device);
    if (!base) return;
    state.cardWrites.push({ cardId: base.card.id, device });
    const stepMarker = randomUUID();
    await device.engine.saveCardEdit(base, {
      ...base.card,
      notes: `${base.card.notes} ${marker}`,
      steps: appendStep(base.card, stepMarker),
    });
    state.openEditors.delete(device);
    state.confirmedMarkers.push({ marker }, { marker: stepMarker });
  },
  async toggleCardDeletion(context) {
    const { state, device, now } = context;
    const card = await updateCard(context, ({ deletedAt }) => ({
      deletedAt: deletedAt ? null : now,
    }));
    if (card?.id === state.openEditors.get(device)?.card.id)
      state.openEditors.delete(device);
  },
  toggleCardSharing: (context) =>
    updateCard(context, ({ teamId }) => ({
      teamId: teamId ? null : context.state.access.teamId,
    })),
  toggleCardValidity: (context) =>
    updateCard(context, ({ music }) => ({
      music: music ? null : INVALID_TEXT,
    })),
  verifyCard: (context) =>
    updateCard(context, () => ({ verifiedAt: context.now })),
  async createCase({ state, device, marker }) {
    const caseId = await device.createRecord(
      "case",
      buildCase({ id: createCaseId(), procedure: marker }),
    );
    state.confirmedMarkers.push({ marker, caseId });
  },
  async pickItem(context) {
    const { state, marker } = context;
    const target = await updateCase(context, ({ pickStatuses }) => ({
      pickStatuses: { ...pickStatuses, [`${marker}:open`]: "picked" },
    }));
    if (target) state.confirmedMarkers.push({ marker, caseId: target.id });
  },
  toggleCaseCompletion: (context) =>
    updateCase(context, ({ completedAt }) =>
      completedAt
        ? { status: "in_progress", completedAt: null }
        : { status: "completed", completedAt: context.now },
    ),
  deleteCase: (context) =>
    updateCase(context, () => ({ deletedAt: context.now })),
  async logMilestone(context) {
    const { state, device, marker } = context;
    const caseId = selectTarget(context, "case")?.id;
    if (!caseId) return;
    await device.createRecord(
      "milestone",
      buildMilestone({ id: marker, caseId }),
    );
    state.confirmedMarkers.push({ marker, caseId });
  },
  async editMilestone(context) {
    const id = selectTarget(context, "milestone")?.id;
    if (!id) return;
    await context.device.engine.writeRecords([
      { type: "milestone", id, update: () => ({ at: context.now }) },
    ]);
  },
};

/** Edits regardless of role and plan, as a device with an outdated account would. */
export async function applyEdit(
  state: SimulationState,
  device: TestDevice,
  { name, targetIndex }: Edit,
): Promise<void> {
  await EDITS[name]({
    state,
    device,
    targetIndex,
    marker: randomUUID(),
    now: new Date().toISOString(),
  });
}
