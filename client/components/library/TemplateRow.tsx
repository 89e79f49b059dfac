import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TemplateSummary } from "@/api/templates";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { getSpecialtyStyle } from "@/components/specialtyStyle";
import { formatCount } from "@/lib/formatCount";
import { joinDetails } from "@/lib/joinDetails";
import { spacing } from "@/theme";

export function TemplateRow({
  template,
}: {
  template: TemplateSummary;
}): ReactElement {
  const navigation = useNavigation();
  const { id, title, specialty, itemCount, stepCount, downloads, isMine } =
    template;
  return (
    <View style={styles.row}>
      <ListGroup>
        <ListRow
          title={title}
          subtitle={joinDetails(
            specialty,
            formatCount(itemCount, "item"),
            formatCount(stepCount, "step"),
          )}
          leading={<IconTile {...getSpecialtyStyle(specialty)} />}
          hasChevron
          onPress={() =>
            navigation.navigate("TemplatePreview", { templateId: id })
          }
        >
          <View style={styles.downloads}>
            <Icon name="download" color="textMuted" size="sm" />
            <AppText variant="detail" color="textMuted">
              {formatCount(downloads, "download")}
            </AppText>
            {isMine && <Badge label="Yours" color="info" />}
          </View>
        </ListRow>
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  downloads: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    marginTop: 2,
  },
});
