import { signInCodeSchema } from '@golf/domain/api';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '../../services/api-client.ts';
import { useServices } from '../../services/services.ts';
import {
  Button,
  Column,
  createFormResolver,
  HeaderBar,
  IconButton,
  Illustration,
  Screen,
  Text,
  useAndroidBack,
  useToast,
} from '../../ui/index.ts';
import { CODE_LENGTH, CodeField } from './code-field.tsx';
import { useSession } from './session.tsx';

const codeFormSchema = z.object({ code: signInCodeSchema });

export function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const { authClient } = useServices();
  const { startSession } = useSession();
  const showToast = useToast();
  const { control, handleSubmit, setError, clearErrors, reset, formState } = useForm({
    resolver: createFormResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  useAndroidBack(onBack);

  const submitCode = handleSubmit(async ({ code }) => {
    try {
      startSession(await authClient.verifyCode(email, code));
    } catch (error) {
      setError('code', { message: getErrorMessage(error) });
    }
  });

  function changeCode(code: string): void {
    if (code === field.value) return;
    field.onChange(code);
    clearErrors();
    if (code.length === CODE_LENGTH && !formState.isSubmitting) void submitCode();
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
      <Text role="heading" variant="largeTitle">
        Check your email
      </Text>
      <Text color="textMuted">
        We sent a six-digit code to <Text variant="bodyStrong">{email}</Text>. It works for 10 minutes.
      </Text>
      <CodeField code={field.value} errorMessage={fieldState.error?.message} onChange={changeCode} />
      <Button
        variant="link"
        size="small"
        label="Send a new code"

        onPress={resendCode}
      />
      <Column justify="center" style={{ flexGrow: 1 }}>
        <Illustration name="envelope" />
      </Column>
    </Screen>
  );
}
