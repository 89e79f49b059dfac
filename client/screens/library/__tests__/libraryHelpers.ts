import { screen, userEvent } from "@testing-library/react-native";

import { buildErrorResponse } from "@test/fakes/fakeHttpAdapter";
import { pressButton } from "@test/interactions";

/** Serves `templates` as one page. Later changes to the array are served too. */
export function serveTemplates(api, templates) {
  api.setRoute("GET /templates", ({ params }) => {
    const matches = templates.filter(
      ({ title, specialty, isMine }) =>
        title.toLowerCase().includes(params.q ?? "") &&
        (!params.specialty || specialty === params.specialty) &&
        (!params.mine || isMine),
    );
    return buildPageResponse(matches);
  });
  api.setRoute("GET /templates/*", ({ route }) => {
    const template = templates.find(({ id }) => route.endsWith(id));
    return template
      ? { data: template }
      : buildErrorResponse(404, "template_not_found");
  });
}

export function buildPageResponse(templates, cursor = null) {
  return { data: { templates, cursor, hasMore: cursor !== null } };
}

export function listRequestBodies(api, routePattern) {
  return api.requests
    .filter(({ route }) => routePattern.test(route))
    .map(({ body }) => body);
}

export async function openLibraryTab() {
  await userEvent.press(screen.getByRole("tab", { name: "Library" }));
}

export async function upgradeToPremium({ api, services }) {
  services.billing.onPurchase = () => {
    api.user = { ...api.user, plan: "premium" };
    return "purchased";
  };
  await pressButton("Upgrade to Premium");
}
