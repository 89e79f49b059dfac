import { screen, userEvent } from "@testing-library/react-native";

import type { Case } from "@/lib/cases/caseSchema";
import { useRecordStore } from "@/stores/recordStore";

import { pressButton } from "./interactions";
import { renderApp } from "./renderApp";

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

export function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

export async function renderSchedule(options: RenderOptions = {}) {
  const device = await renderApp(options);
  await device.user.press(screen.getByRole("tab", { name: "Schedule" }));
  return device;
}

/** Opens the detail screen of `surgicalCase`, which must be on the clock's day. */
export async function renderCaseDetail(
  surgicalCase: Case,
  { cases = [], ...options }: RenderOptions = {},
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
