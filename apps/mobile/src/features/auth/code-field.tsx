import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Column, createThemedStyles, RADIUS, Row, Text, useTheme } from '../../ui/index.ts';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  code: string;
  errorMessage: string | undefined;
  /** Receives only the digits of what was typed or pasted. */
  onChange(code: string): void;
}

/** One box per digit, beneath a single invisible input, so that paste and autofill work. */
export function CodeField({ code, errorMessage, onChange }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const hasError = errorMessage !== undefined;
  return (
    <Column gap={8}>
      <View>
        <Row aria-hidden gap={7}>
          {range(CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[styles.box, hasError && styles.invalidBox, index === code.length && styles.activeBox]}
            >
              <Text variant="largeTitle" maxFontSizeMultiplier={1.2}>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label="Six-digit code"
          value={code}
          keyboardType="number-pad"
          keyboardAppearance={colorScheme}
          autoComplete="one-time-code"
          autoFocus
          style={styles.input}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        />
      </View>
      {hasError && (
        <Text role="alert" variant="captionStrong" color="danger">
          {errorMessage}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary, backgroundColor: colors.tint },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' },
}));
