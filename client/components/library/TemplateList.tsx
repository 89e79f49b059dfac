import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import type { TemplateQuery, TemplateSummary } from "@/api/templates";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { PullToRefresh } from "@/components/PullToRefresh";
import { RequestErrorView } from "@/components/RequestErrorView";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SectionTitle } from "@/components/SectionTitle";
import { SkeletonList } from "@/components/SkeletonList";
import { VirtualList } from "@/components/VirtualList";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { type TemplateListResult, useTemplateList } from "@/hooks/useTemplates";
import { formatCount } from "@/lib/formatCount";
import { getErrorMessage } from "@/stores/errorMessages";
import { spacing } from "@/theme";

import { TemplateRow } from "./TemplateRow";

interface TemplateListProps {
  query: TemplateQuery;
  heading: string;
  emptyView: ReactElement;
}

/** The paged list of the templates that match `query`, with its loading and error states. */
export function TemplateList({
  query,
  heading,
  emptyView,
}: TemplateListProps): ReactElement {
  const result = useTemplateList(query);
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlashListRef<TemplateSummary>>(null);
  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToTop({ animated: false }),
    [query.q, query.specialty],
  );
  const refreshControl = <PullToRefresh onRefresh={result.refetch} />;

  function loadNextPage(): void {
    if (result.hasNextPage && !result.isFetching && !result.isError)
      void result.fetchNextPage();
  }

  if (!result.data?.length) {
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <ListPlaceholder result={result} emptyView={emptyView} />
      </ScreenScrollView>
    );
  }
  return (
    <VirtualList
      ref={listRef}
      data={result.data}
      keyExtractor={(template) => template.id}
      renderItem={({ item }) => <TemplateRow template={item} />}
      ListHeaderComponent={<ListHeader result={result} heading={heading} />}
      ListFooterComponent={<ListFooter result={result} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

interface ResultProps {
  result: TemplateListResult;
}

function ListPlaceholder({
  result,
  emptyView,
}: ResultProps & { emptyView: ReactElement }): ReactElement {
  if (result.isError) {
    return (
      <RequestErrorView
        title="Couldn’t load templates"
        error={result.error}
        onRetry={result.refetch}
      />
    );
  }
  if (result.isPending || result.isPlaceholderData)
    return <SkeletonList label="Loading templates" />;
  return emptyView;
}

function ListHeader({
  result,
  heading,
}: ResultProps & { heading: string }): ReactElement {
  return (
    <View style={styles.header}>
      {result.isRefetchError && (
        <Banner
          tone="info"
          icon="cloud-off"
          title="This list may be out of date"
          message={getErrorMessage(result.error)}
        />
      )}
      <SectionTitle
        variant="overline"
        title={heading}
        detail={
          result.isPlaceholderData ? "Searching…" : formatResultCount(result)
        }
      />
    </View>
  );
}

function formatResultCount({
  data = [],
  hasNextPage,
}: TemplateListResult): string {
  return hasNextPage
    ? `${data.length}+ templates`
    : formatCount(data.length, "template");
}

function ListFooter({ result }: ResultProps): ReactElement | null {
  if (!result.hasNextPage) return null;
  if (result.isFetching) return <SkeletonList label="Loading more templates" />;
  if (!result.isFetchNextPageError) {
    return (
      <Button
        variant="secondary"
        label="Show more"
        onPress={result.fetchNextPage}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      title="Couldn’t load more"
      message={getErrorMessage(result.error)}
      action={{ label: "Try again", onPress: result.fetchNextPage }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
});
