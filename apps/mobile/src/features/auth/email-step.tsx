import { requestCodeEndpoint } from '@golf/domain/api';
import Flag from 'lucide-react-native/icons/flag';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../services/api-client.ts';
import { useServices } from '../../services/services.ts';
import {
  Badge,
  Button,
  Card,
  Column,
  createFormResolver,
  FormTextField,
  Notice,
  Row,
  Screen,
  Text,
  useIsShortWindow,
} from '../../ui/index.ts';
import { TeeShotLandscape } from '../profile/golfer-pictures.tsx';

interface EmailStepProps {
  initialEmail: string;
  isSessionExpired: boolean;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, isSessionExpired, onCodeSent }: EmailStepProps): ReactNode {
  const { authClient } = useServices();
  const isShortWindow = useIsShortWindow();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(requestCodeEndpoint.requestSchema),
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    try {
      await authClient.requestCode(email);
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: getErrorMessage(error) });
    }
  });

  const footer = (
    <Column gap={12}>
      {isSessionExpired && (
        <Notice
          tone="warning"
          message="Please sign in again. Everything you entered is safe on this phone."
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        hint="New or returning, there’s no password."
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <Button label="Send me a code" isLoading={formState.isSubmitting} onPress={submitEmail} />
    </Column>
  );

  return (
    <Screen footer={footer}>
      <Card variant="hero" gap={0} style={{ flexGrow: 1, padding: 0, marginTop: 8 }}>
        <Column gap={12} justify="center" style={{ flexGrow: 1, padding: 22, paddingBottom: 0 }}>
          <Text variant="overline" color="accent">
            Golf Improvement
          </Text>
          <Text
            role="heading"
            variant={isShortWindow ? 'title' : 'largeTitle'}
            color="onHero"
            maxFontSizeMultiplier={1.15}
          >
            Every round makes the next one better
          </Text>
          <Text color="onHeroMuted">
            Your coach reads your card, finds what costs you shots and plans practice that fits your week.
          </Text>
          {!isShortWindow && (
            <Row gap={6} canWrap>
              <Badge tone="onHero" icon={Flag} label="Play" />
              <Badge tone="onHero" icon={Target} label="Practice" />
              <Badge tone="accent" icon={TrendingUp} label="Improve" />
            </Row>
          )}
        </Column>
        <TeeShotLandscape handedness="right" />
      </Card>
    </Screen>
  );
}
