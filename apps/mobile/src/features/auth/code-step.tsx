import { signInCodeSchema } from '@golf/domain/api';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '../../services/api-client.ts';
import { useServices } from '../../services/services.ts';
import {
  Button,
  createFormResolver,
  FONT_FAMILIES,
  FormTextField,
  HeaderBar,
  IconButton,
  IconTile,
  Screen,
  Text,
  useAndroidBack,
  useToast,
} from '../../ui/index.ts';
import { useSession } from './session.tsx';

const codeFormSchema = z.object({ code: signInCodeSchema });

export function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const { authClient } = useServices();
  const { startSession } = useSession();
  const showToast = useToast();
  const { control, handleSubmit, setError, setValue, reset, formState } = useForm({
    resolver: createFormResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  useAndroidBack(onBack);

  const submitCode = handleSubmit(async ({ code }) => {
    try {
      startSession(await authClient.verifyCode(email, code));
    } catch (error) {
      setError('code', { message: getErrorMessage(error) });
    }
  });

  function changeCode(code: string): void {
    setValue('code', code);
    if (signInCodeSchema.safeParse(code).success && !formState.isSubmitting) void submitCode();
  }

  async function resendCode(): Promise<void> {
    try {
      await authClient.requestCode(email);
      reset();
      showToast({ message: 'A new code is on its way.' });
    } catch (error) {
      setError('code', { message: getErrorMessage(error) });
    }
  }

  return (
    <Screen
      header={
        <HeaderBar>
          <IconButton icon={ChevronLeft} label="Change email" onPress={onBack} />
        </HeaderBar>
      }
      footer={<Button label="Sign in" isLoading={formState.isSubmitting} onPress={submitCode} />}
    >
      <IconTile icon={MailCheck} size={64} />
      <Text role="heading" variant="largeTitle">
        Check your email
      </Text>
      <Text color="textMuted">
        We sent a six-digit code to <Text variant="bodyStrong">{email}</Text>. It works for 10 minutes.
      </Text>
      <FormTextField
        control={control}
        name="code"
        label="Six-digit code"
        isLabelHidden
        placeholder="······"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.2}
        style={styles.codeInput}
        onChangeText={changeCode}
      />
      <Button variant="link" size="small" label="Send a new code" onPress={resendCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    minHeight: 76,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.display,
    fontSize: 34,
    letterSpacing: 10,
  },
});
