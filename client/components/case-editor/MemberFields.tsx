import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipScroller } from "@/components/ChipScroller";
import { FormTextField } from "@/components/FormTextField";
import { IconButton } from "@/components/IconButton";
import { SectionTitle } from "@/components/SectionTitle";
import type { CaseFormControl } from "@/hooks/useCaseForm";
import { useTeammates } from "@/hooks/useTeammates";
import { suggestMembers } from "@/lib/cases/caseHistory";
import { type CaseMember, MEMBER_LIMIT_MESSAGE } from "@/lib/cases/caseSchema";
import { joinDetails } from "@/lib/joinDetails";
import { LIMITS } from "@/lib/limits";
import { spacing } from "@/theme";

interface MemberFieldsProps {
  control: CaseFormControl;
  recentMembers: readonly CaseMember[];
}

export function MemberFields({
  control,
  recentMembers,
}: MemberFieldsProps): ReactElement {
  const { fields, append, update, remove } = useFieldArray({
    control,
    name: "members",
  });
  return (
    <>
      <SectionTitle title="Team" />
      {fields.map(({ id }, index) => (
        <MemberRow
          key={id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < LIMITS.membersPerCase ? (
        <>
          <MemberSuggestions
            control={control}
            recentMembers={recentMembers}
            onSelect={(member, index) =>
              index < fields.length
                ? update(index, member)
                : append(member, { shouldFocus: false })
            }
          />
          <Button
            variant="secondary"
            icon="user-plus"
            label="Add team member"
            onPress={() => append({ name: "", role: "" })}
          />
        </>
      ) : (
        <AppText color="textMuted">{MEMBER_LIMIT_MESSAGE}</AppText>
      )}
    </>
  );
}

interface MemberRowProps {
  control: CaseFormControl;
  index: number;
  onRemove: () => void;
}

function MemberRow({ control, index, onRemove }: MemberRowProps): ReactElement {
  const position = `team member ${index + 1}`;
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <FormTextField
          control={control}
          name={`members.${index}.name`}
          label="Name"
          aria-label={`Name of ${position}`}
          autoCapitalize="words"
          hasDictation={false}
        />
      </View>
      <View style={styles.field}>
        <FormTextField
          control={control}
          name={`members.${index}.role`}
          label="Role"
          aria-label={`Role of ${position}`}
          hasDictation={false}
        />
      </View>
      <View style={styles.remove}>
        <IconButton
          icon="x"
          variant="plain"
          label={`Remove ${position}`}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

interface MemberSuggestionsProps extends MemberFieldsProps {
  onSelect: (member: CaseMember, index: number) => void;
}

function MemberSuggestions({
  control,
  recentMembers,
  onSelect,
}: MemberSuggestionsProps): ReactElement | null {
  const members = useWatch({ control, name: "members" });
  const teammates = useTeammates();
  const { suggestions, targetIndex } = suggestMembers(
    [...recentMembers, ...teammates],
    members,
  );
  if (suggestions.length === 0) return null;
  return (
    <ChipScroller>
      {suggestions.map(({ name, role }) => (
        <Chip
          key={name}
          icon="plus"
          label={joinDetails(name, role)}
          accessibilityLabel={`Add ${joinDetails(name, role)}`}
          onPress={() => onSelect({ name, role }, targetIndex)}
        />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  field: { flex: 1 },
  remove: { marginTop: 27, marginHorizontal: -spacing.sm },
});
