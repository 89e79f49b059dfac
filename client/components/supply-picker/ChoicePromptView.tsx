import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { QuantityBadge } from "@/components/cards/QuantityBadge";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { formatHold } from "@/lib/cards/cardItems";
import { describeCounts } from "@/lib/supply-library/itemAdditions";
import {
  type ChoicePrompt,
  createCustomAddition,
  type VoiceCommand,
} from "@/lib/supply-library/voiceCommands";
import { createThemedStyles, getTint, radii, spacing } from "@/theme";

interface ChoicePromptViewProps {
  prompt: ChoicePrompt;
  onCommand: (command: VoiceCommand) => void;
}

function getInstruction({
  choices,
  hiddenChoiceCount,
  isPartial,
}: ChoicePrompt): string {
  if (choices.length === 0) return "Say it again, or say “add custom”.";
  if (isPartial)
    return "Say “option” and a number, say it again, or say “add custom”.";
  if (hiddenChoiceCount > 0)
    return `Say a number, or a size or detail to see the other ${hiddenChoiceCount}.`;
  return "Say or tap a number, or say “skip”.";
}

export function ChoicePromptView({
  prompt,
  onCommand,
}: ChoicePromptViewProps): ReactElement {
  const styles = useStyles();
  const { ambiguousNumber } = prompt;
  const customAddition = prompt.isPartial
    ? createCustomAddition(prompt.phrase)
    : null;
  return (
    <>
      <View style={styles.heading}>
        <SectionTitle
          title={prompt.isPartial ? "Not in the library" : "Which one?"}
        />
        <AppText>Heard “{prompt.phrase}”</AppText>
        <AppText variant="detail" color="textMuted">
          {getInstruction(prompt)}
        </AppText>
      </View>
      {ambiguousNumber !== null && (
        <Banner
          tone="warning"
          title={`Choice ${ambiguousNumber} or size ${ambiguousNumber}?`}
          message={`Say “option ${ambiguousNumber}” or “size ${ambiguousNumber}”.`}
        />
      )}
      <ListGroup>
        {prompt.choices.map((addition, index) => (
          <ListRow
            key={index}
            aria-label={`Option ${index + 1}: ${addition.name}, ${describeCounts(addition)}`}
            title={addition.name}
            subtitle={formatHold(addition)}
            trailing={<QuantityBadge quantity={addition.quantity} />}
            leading={
              <View style={styles.number}>
                <AppText variant="section" color="accentText" isCentered>
                  {index + 1}
                </AppText>
              </View>
            }
            onPress={() => onCommand({ type: "add", addition })}
          />
        ))}
      </ListGroup>
      {customAddition && (
        <Button
          variant="secondary"
          icon="plus"
          label="Add as a custom item"
          onPress={() => onCommand({ type: "add", addition: customAddition })}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: spacing.xs },
  number: {
    minWidth: 36,
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: getTint(colors.accentFill),
  },
}));
