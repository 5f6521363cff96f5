import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { BarePage } from '../../components/Screen/BarePage';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Detail } from '../../components/ui/Text';
import { useCodeForm, useEmailForm } from '../../hooks/session/useSignIn';
import { useBackButton } from '../../hooks/useBackButton';
import type { SignOutCause } from '../../services/session/sessionService';

function Welcome({ cause, onContinue }: { cause?: SignOutCause; onContinue: () => void }) {
  const { t } = useTranslation();
  return (
    <BarePage title={t('common.appName')} text={t('signIn.tagline')}>
      {cause ? (
        <Notice tone="warning" text={t(`signIn.causes.${cause}`)} />
      ) : (
        <RowsCard>
          <ListRow
            icon="wallet"
            title={t('signIn.remainingTitle')}
            detail={t('signIn.remainingText')}
          />
          <ListRow
            icon="notifications"
            title={t('signIn.paymentsTitle')}
            detail={t('signIn.paymentsText')}
          />
          <ListRow icon="home" title={t('signIn.wealthTitle')} detail={t('signIn.wealthText')} />
        </RowsCard>
      )}
      <Button icon="mail-outline" label={t('signIn.withEmail')} onPress={onContinue} />
      <Detail align="center">{t('signIn.storage')}</Detail>
    </BarePage>
  );
}

interface StepProps {
  email: string;
  onBack: () => void;
}

function EmailStep({ email, onBack, onSent }: StepProps & { onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const form = useEmailForm(email, onSent);
  useBackButton(onBack);
  return (
    <BarePage title={t('signIn.emailTitle')} text={t('signIn.emailText')}>
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('signIn.sendCode')} />
      <Button kind="plain" label={t('common.cancel')} onPress={onBack} />
    </BarePage>
  );
}

function CodeStep({ email, onBack }: StepProps) {
  const { t } = useTranslation();
  const { form, sendAgain } = useCodeForm(email);
  useBackButton(onBack);
  return (
    <BarePage title={t('signIn.codeTitle')} text={t('signIn.codeText', { email })}>
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('signIn.enter')} />
      <Button kind="outline" label={t('signIn.sendAgain')} onPress={sendAgain} />
      <Button kind="plain" label={t('signIn.changeEmail')} onPress={onBack} />
    </BarePage>
  );
}

export function SignInScreen(props: { cause?: SignOutCause; email?: string }) {
  const [step, setStep] = useState<'welcome' | 'email' | 'code'>('welcome');
  const [email, setEmail] = useState(props.email ?? '');

  function awaitCode(sentTo: string) {
    setEmail(sentTo);
    setStep('code');
  }

  if (step === 'code') return <CodeStep email={email} onBack={() => setStep('email')} />;
  if (step === 'email')
    return <EmailStep email={email} onBack={() => setStep('welcome')} onSent={awaitCode} />;
  return <Welcome cause={props.cause} onContinue={() => setStep('email')} />;
}
