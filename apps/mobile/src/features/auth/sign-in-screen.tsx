import { useState, type ReactNode } from 'react';

import { CodeStep } from './code-step.tsx';
import { EmailStep } from './email-step.tsx';
import { useSession } from './session.tsx';

export function SignInScreen(): ReactNode {
  const { expiredEmail } = useSession();
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      isSessionExpired={expiredEmail !== null}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
