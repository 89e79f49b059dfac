import { screen } from "@testing-library/react-native";

import { buildCard, buildCardItem, buildSteps } from "@test/factories/cards";
import { buildTemplate, buildTemplatePayload } from "@test/factories/templates";
import {
  buildErrorResponse,
  NETWORK_FAILURE,
} from "@test/fakes/fakeHttpAdapter";
import { fillField, pressButton, selectTab } from "@test/interactions";
import { serveTemplates } from "@test/libraryRoutes";
import { renderAppWithBilling } from "@test/renderAccount";
import { renderApp } from "@test/renderApp";

const payload = buildTemplatePayload({
  procedure: "Appendectomy",
  items: [
    buildCardItem({
      kind: "medication",
      name: "Bupivacaine",
      dose: "0.25%, 30 mL",
    }),
  ],
  steps: buildSteps("Place the ports"),
});

function serveDownloads(api) {
  api.setRoute("POST /templates/*/download", ({ body }) => {
    api.feed.putRecords({
      cards: [buildCard({ ...payload, id: body.cardId, surgeonName: null })],
    });
    return { data: api.feed.getRecord(body.cardId) };
  });
}

async function renderPreview({ plan = "free", isMine = false } = {}) {
  const app = await renderAppWithBilling({ user: { plan } });
  const templates = [buildTemplate({ title: "Appendectomy", payload, isMine })];
  serveTemplates(app.api, templates);
  serveDownloads(app.api);
  app.api.setRoute("POST /templates/*/reports", { status: 204 });
  app.api.setRoute("DELETE /templates/*", () => {
    templates.pop();
    return { status: 204 };
  });
  await selectTab("Library");
  await pressButton(/Appendectomy/);
  await screen.findByRole("heading", { name: "Appendectomy" });
  return app;
}

it("shows the whole template to a free user", async () => {
  await renderPreview();

  expect(await screen.findByText(/0\.25%, 30 mL/)).toBeOnTheScreen();
  expect(await screen.findByText("Place the ports")).toBeOnTheScreen();
});

it("explains that a listed template has since been removed", async () => {
  const { api } = await renderApp();
  serveTemplates(api, [buildTemplate({ title: "Appendectomy" })]);
  api.setRoute(
    "GET /templates/*",
    buildErrorResponse(404, "template_not_found"),
  );
  await selectTab("Library");

  await pressButton(/Appendectomy/);

  expect(await screen.findByText("This template is gone")).toBeOnTheScreen();
});

describe("downloading", () => {
  it("reminds the user to check doses", async () => {
    await renderPreview({ plan: "premium" });

    await pressButton("Download to my cards");

    expect(
      await screen.findByText(/Confirm every medication, dose/),
    ).toBeOnTheScreen();
  });

  it("opens the private copy", async () => {
    await renderPreview({ plan: "premium" });

    await pressButton("Download to my cards");
    await pressButton("Open card");

    expect(await screen.findByText(/^No surgeon yet · /)).toBeOnTheScreen();
  });

  it("continues after a free user upgrades", async () => {
    await renderPreview();
    await pressButton("Download with Premium");
    await pressButton("Upgrade to Premium");

    expect(
      await screen.findByRole("button", { name: "Open card" }),
    ).toBeOnTheScreen();
  });

  it("repeats the card id when it retries", async () => {
    const { api } = await renderPreview({ plan: "premium" });
    api.setRoute("POST /templates/*/download", NETWORK_FAILURE);
    await pressButton("Download to my cards");
    await screen.findByText(/No connection/);
    serveDownloads(api);

    await pressButton("Download to my cards");

    await screen.findByRole("button", { name: "Open card" });
    const [firstBody, secondBody] = api.listRequestBodies(
      "POST /templates/*/download",
    );
    expect(secondBody.cardId).toBe(firstBody.cardId);
  });
});

describe("withdrawing", () => {
  it("removes the template from the list without a paid plan", async () => {
    await renderPreview({ isMine: true });

    await pressButton("Withdraw from library");
    await pressButton("Withdraw");

    expect(await screen.findByText("No templates yet")).toBeOnTheScreen();
  });

  it("sends nothing when the confirmation is cancelled", async () => {
    const { api } = await renderPreview({ isMine: true });

    await pressButton("Withdraw from library");
    await pressButton("Cancel");

    expect(api.listRequestBodies("DELETE /templates/*")).toEqual([]);
  });
});

describe("reporting", () => {
  async function startReport(category) {
    const app = await renderPreview();
    await pressButton("Report template");
    await app.user.press(await screen.findByRole("radio", { name: category }));
    return app;
  }

  it("sends the category and the details", async () => {
    const { api } = await startReport("Unsafe or wrong");
    await fillField("Details", "The dose is too high");

    await pressButton("Send report");

    await screen.findByText("Report sent. Thank you.");
    expect(api.listRequestBodies("POST /templates/*/reports")).toEqual([
      { reason: "Unsafe or wrong: The dose is too high" },
    ]);
  });

  it("requires details for Something else", async () => {
    await startReport("Something else");

    await pressButton("Send report");

    expect(await screen.findByText("Describe the problem.")).toBeOnTheScreen();
  });

  it("keeps the details when the request fails", async () => {
    const { api } = await startReport("Spam");
    await fillField("Details", "An advert");
    api.isOffline = true;

    await pressButton("Send report");

    await screen.findByText("Couldn’t send the report");
    expect(screen.getByLabelText("Details")).toHaveDisplayValue("An advert");
  });
});
