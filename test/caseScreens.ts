import type { Case } from "@/lib/cases/caseSchema";
import { useRecordStore } from "@/stores/recordStore";

import { findButton, pressButton, selectTab } from "./interactions";
import { renderApp, type RenderAppOptions } from "./renderApp";

export async function renderSchedule(options: RenderAppOptions = {}) {
  const device = await renderApp(options);
  await selectTab("Schedule");
  return device;
}

/** Opens the detail screen of `surgicalCase`, which must be on the clock's day. */
export async function renderCaseDetail(
  surgicalCase: Case,
  { cases = [], ...options }: RenderAppOptions = {},
) {
  const device = await renderSchedule({
    ...options,
    cases: [surgicalCase, ...cases],
  });
  await pressButton(new RegExp(surgicalCase.procedure));
  await findButton("Case actions");
  return device;
}

export async function selectCaseAction(label: string) {
  await pressButton("Case actions");
  await pressButton(label);
}

export function getStoredCases(): Case[] {
  return [...useRecordStore.getState().cases.values()];
}
