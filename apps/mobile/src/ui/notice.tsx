import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './button.tsx';
import { TONE_COLORS, type Tone } from './chip.tsx';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { RADIUS } from './tokens.ts';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonProps;
}

/** An inline banner for a warning, an error or a state such as being offline. */
export function Notice({ message, tone = 'neutral', icon = Info, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <Row
      style={{
        minHeight: 48,
        paddingVertical: 8,
        paddingLeft: 14,
        paddingRight: action ? 8 : 14,
        borderRadius: RADIUS.control,
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} size={18} color={content} />
      <Text
        role={tone === 'error' ? 'alert' : undefined}
        variant="captionStrong"
        color={content}
        style={{ flex: 1 }}
      >
        {message}
      </Text>
      {action && <Button variant="outline" size="small" {...action} />}
    </Row>
  );
}

/** Required under the chat and on every generated plan. */
export function AiNotice(): ReactNode {
  return (
    <Text variant="caption" color="textMuted" align="center">
      AI may be wrong. Practice safely.
    </Text>
  );
}
