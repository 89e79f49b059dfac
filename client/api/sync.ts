import type { AxiosInstance } from "axios";

import { ApiError } from "./errors";
import type {
  ErrorResponse,
  PulledRecord,
  PullResponse,
  PushChange,
  PushResult,
  Schemas,
} from "./types";

/** Longer than the default, because a page holds hundreds of cards. */
const SYNC_TIMEOUT_MS = 30_000;

/** A push response takes the status of its first unsuccessful result. */
const PUSH_RESULT_STATUSES = [200, 402, 403, 409, 422];

/** A change with its JSON, which both sizes a batch and forms the request's body. */
export interface SerializedChange {
  change: PushChange;
  json: string;
}

interface PushRequest {
  changes: readonly SerializedChange[];
  cursor: string | null;
  includePage: boolean;
}

export interface PushResponse {
  results: PushResult[];
  /** What a pull from the push's cursor would have returned after it. */
  page?: PullResponse;
}

export async function pushChanges(
  http: AxiosInstance,
  { changes, cursor, includePage }: PushRequest,
  signal: AbortSignal,
): Promise<PushResponse> {
  const changesJson = changes.map(({ json }) => json).join(",");
  const body = `{"cursor":${JSON.stringify(cursor)},"includePage":${includePage},"changes":[${changesJson}]}`;
  const { data, status } = await http.post<
    Partial<Schemas["PushResponse"] & ErrorResponse>
  >("/sync/push", body, {
    headers: { "Content-Type": "application/json" },
    // The default transform would parse `body` to check that it is JSON.
    transformRequest: [],
    signal,
    timeout: SYNC_TIMEOUT_MS,
    validateStatus: (status) => PUSH_RESULT_STATUSES.includes(status),
  });
  const { results, page } = data;
  if (results?.length === changes.length)
    return { results, page: page ? expandEchoes(page, changes) : undefined };
  throw new ApiError({
    code: "invalid_response",
    message: "The push response does not have one result per change",
    ...data.error,
    status,
  });
}

/** Converts each echo to a whole card, with the content that its change carried. */
function expandEchoes(
  page: Schemas["PushPage"],
  changes: readonly SerializedChange[],
): PullResponse {
  const pushedCards = new Map<string, Schemas["CardData"]>();
  for (const { change } of changes)
    if (change.type === "card") pushedCards.set(change.id, change.data);

  const records = page.records.map((record): PulledRecord => {
    if (record.type !== "cardEcho") return record;
    const pushedCard = pushedCards.get(record.id);
    if (!pushedCard)
      throw new Error(`The push has no change for echoed card ${record.id}`);
    const data = { ...pushedCard, ...record.data } as Schemas["PulledCardData"];
    return { ...record, type: "card", data };
  });
  return { ...page, records };
}

export async function fetchFeedPage(
  http: AxiosInstance,
  cursor: string | null,
  signal: AbortSignal,
): Promise<PullResponse> {
  const { data, status } = await http.get<PullResponse | string>("/sync/pull", {
    params: { since: cursor },
    signal,
    timeout: SYNC_TIMEOUT_MS,
  });
  // Axios returns a body that is not JSON, such as a captive portal's page, as text.
  if (typeof data !== "string") return data;
  throw new ApiError({
    status,
    code: "invalid_response",
    message: "The pull response is not JSON",
  });
}
