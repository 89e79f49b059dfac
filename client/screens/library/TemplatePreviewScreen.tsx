import type { ReactElement } from "react";

import { hasErrorStatus } from "@/api/errors";
import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { TemplatePreview } from "@/components/library/TemplatePreview";
import { RequestErrorView } from "@/components/RequestErrorView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SkeletonList } from "@/components/SkeletonList";
import { useTemplate } from "@/hooks/useTemplates";
import type { RootScreenProps } from "@/navigation/types";

export function TemplatePreviewScreen({
  navigation,
  route,
}: RootScreenProps<"TemplatePreview">): ReactElement {
  const {
    data: template,
    error,
    isPending,
    refetch,
  } = useTemplate(route.params.templateId);
  const isRemoved = hasErrorStatus(error, 404);
  if (template && !isRemoved) return <TemplatePreview template={template} />;

  return (
    <Screen>
      <ScreenHeader title="Template" />
      <ScreenScrollView>
        {isPending && <SkeletonList label="Loading template" />}
        {error && !isRemoved && (
          <RequestErrorView
            title="Couldn’t load this template"
            error={error}
            onRetry={refetch}
          />
        )}
        {isRemoved && (
          <EmptyView
            icon="file-x"
            title="This template is gone"
            message="It has been taken out of the library."
          >
            <Button
              variant="secondary"
              label="Back to templates"
              onPress={navigation.goBack}
            />
          </EmptyView>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
