import { useFocusEffect, useNavigation } from "@react-navigation/native";
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback } from "react";

import {
  fetchTemplate,
  fetchTemplatePage,
  type Template,
  type TemplatePage,
  type TemplateQuery,
  type TemplateSummary,
} from "@/api/templates";
import { getApiClient } from "@/stores/sessionStore";

const TEMPLATES_KEY = "templates";
const LISTS_KEY = [TEMPLATES_KEY, "list"];
const STALE_TIME_MS = 30_000;

export type TemplateListResult = UseInfiniteQueryResult<TemplateSummary[]>;

/** Loads pages of templates. A covered screen reloads stale ones when it regains focus. */
export function useTemplateList(query: TemplateQuery): TemplateListResult {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: LISTS_KEY, type: "active", stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, query],
    queryFn: ({ pageParam, signal }) =>
      fetchTemplatePage(
        getApiClient(),
        { ...query, cursor: pageParam },
        signal,
      ),
    initialPageParam: "",
    getNextPageParam: (page) => page.cursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
    refetchOnWindowFocus: () => navigation.isFocused(),
    refetchOnReconnect: () => navigation.isFocused(),
  });
}

function flattenPages({
  pages,
}: InfiniteData<TemplatePage>): TemplateSummary[] {
  return pages.flatMap((page) => page.templates);
}

export function useTemplate(templateId: string): UseQueryResult<Template> {
  return useQuery({
    queryKey: [TEMPLATES_KEY, "detail", templateId],
    queryFn: () => fetchTemplate(getApiClient(), templateId),
    staleTime: STALE_TIME_MS,
  });
}

/** Returns a function that marks every cached template as out of date. */
export function useTemplateInvalidation(): () => void {
  const queryClient = useQueryClient();
  return () =>
    void queryClient.invalidateQueries({ queryKey: [TEMPLATES_KEY] });
}
