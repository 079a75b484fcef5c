import { questionTextSchema } from '@golf/domain/coach';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, Column, IconButton, Row, SCREEN_MARGIN, TextField } from '../../ui/index.ts';

const CONTROL_HEIGHT = 50;

interface ComposerProps {
  draft: string;
  suggestions: readonly string[];
  isWaiting: boolean;
  onChangeDraft(draft: string): void;
  onAsk(text: string): void;
}

export function Composer({ draft, suggestions, isWaiting, onChangeDraft, onAsk }: ComposerProps): ReactNode {
  const { data: text, error } = questionTextSchema.safeParse(draft);
  const isBlank = draft.trim() === '';
  return (
    <Column gap={8}>
      {isBlank && !isWaiting && suggestions.length > 0 && (
        <ScrollView
          key={suggestions.join()}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onAsk(suggestion)} />
          ))}
        </ScrollView>
      )}
      <Row gap={8} align="flex-end" style={styles.inputRow}>
        <Column flex={1}>
          <TextField
            label="Ask your coach"
            placeholder="Ask your coach"
            isLabelHidden
            multiline
            numberOfLines={isBlank ? 1 : undefined}
            value={draft}
            errorMessage={isBlank ? undefined : error?.issues[0]?.message}
            style={styles.input}
            onChangeText={onChangeDraft}
          />
        </Column>
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          size={CONTROL_HEIGHT}
          isDisabled={!text || isWaiting}
          onPress={() => text && onAsk(text)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  inputRow: { paddingHorizontal: SCREEN_MARGIN },
  input: {
    minHeight: CONTROL_HEIGHT,
    maxHeight: 132,
    paddingHorizontal: 18,
    paddingVertical: 13,
    borderRadius: CONTROL_HEIGHT / 2,
    fontSize: 16,
  },
});
