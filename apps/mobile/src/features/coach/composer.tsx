import { questionTextSchema } from '@golf/domain/coach';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, TextField } from '../../ui/index.ts';

const CONTROL_HEIGHT = 46;

interface ComposerProps {
  draft: string;
  isWaiting: boolean;
  onChangeDraft(draft: string): void;
  onAsk(text: string): void;
}

export function Composer({ draft, isWaiting, onChangeDraft, onAsk }: ComposerProps): ReactNode {
  const { data: text, error } = questionTextSchema.safeParse(draft);
  const isBlank = draft.trim() === '';
  return (
    <Row gap={8} align="flex-end">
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
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: CONTROL_HEIGHT,
    maxHeight: 132,
    paddingHorizontal: 18,
    paddingVertical: 11,
    borderRadius: CONTROL_HEIGHT / 2,
    fontSize: 16,
  },
});
