import { buildErrorResponse } from "./fakes/fakeHttpAdapter";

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
