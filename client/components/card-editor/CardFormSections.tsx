import type { ReactElement, ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/FormTextField";
import { JumpBar } from "@/components/JumpBar";
import { FormScrollView } from "@/components/ScreenScrollView";
import { SectionTitle } from "@/components/SectionTitle";
import { useCanMountOffscreen } from "@/hooks/useMountStages";
import { useSectionJump } from "@/hooks/useSectionJump";
import { spacing } from "@/theme";

import { DetailsFields } from "./DetailsFields";
import { MedicationFields } from "./MedicationFields";
import { SetupFields } from "./SetupFields";
import { StepFields } from "./StepFields";
import { SupplyFields } from "./SupplyFields";
import type { CardFormProps } from "./types";

const FIRST_SECTION_TITLE = "Details";
const LATER_SECTIONS = [
  { title: "Setup", Fields: SetupFields },
  { title: "Supplies", Fields: SupplyFields },
  { title: "Medications", Fields: MedicationFields },
  { title: "Steps", Fields: StepFields },
  { title: "Notes", Fields: NotesField },
];
const SECTION_TITLES = [
  FIRST_SECTION_TITLE,
  ...LATER_SECTIONS.map(({ title }) => title),
];

interface CardFormSectionsProps extends CardFormProps {
  notice: ReactNode;
}

/** The editor's jump bar and all of its fields. */
export function CardFormSections({
  form,
  notice,
}: CardFormSectionsProps): ReactElement {
  const canMountOffscreen = useCanMountOffscreen();
  const {
    activeKey,
    jumpToSection,
    registerScrollView,
    recordHeight,
    handleScroll,
  } = useSectionJump(SECTION_TITLES);
  return (
    <>
      <JumpBar
        sectionTitles={SECTION_TITLES}
        activeTitle={activeKey}
        onJump={(title) => {
          Keyboard.dismiss();
          jumpToSection(title);
        }}
      />
      <FormScrollView
        ref={registerScrollView}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        <View
          onLayout={(event) => recordHeight(FIRST_SECTION_TITLE, event)}
          style={styles.section}
        >
          {notice}
          <DetailsFields form={form} />
        </View>
        {canMountOffscreen &&
          LATER_SECTIONS.map(({ title, Fields }) => (
            <View
              key={title}
              onLayout={(event) => recordHeight(title, event)}
              style={styles.section}
            >
              <SectionTitle title={title} />
              <Fields form={form} />
            </View>
          ))}
      </FormScrollView>
    </>
  );
}

function NotesField({ form }: CardFormProps): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name="notes"
      label="General notes"
      placeholder="Anything else the team should know"
      hint="Never enter patient information."
      multiline
      style={styles.notes}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  section: { gap: spacing.lg, paddingBottom: spacing.xl },
  notes: { minHeight: 120 },
});
