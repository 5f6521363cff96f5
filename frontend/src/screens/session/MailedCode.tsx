import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { BarePage } from '../../components/Screen/BarePage';
import { Button } from '../../components/ui/Button';
import { type OnCode, useCodeForm, useEmailForm } from '../../hooks/session/useSignIn';
import { useBackButton } from '../../hooks/useBackButton';

interface StepProps {
  email: string;
  onBack: () => void;
}

interface CodeProps extends StepProps {
  /** Names the button under the code. */
  label: string;
  onCode: OnCode;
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

function CodeStep({ email, label, onCode, onBack }: CodeProps) {
  const { t } = useTranslation();
  const { form, sendAgain } = useCodeForm(email, onCode);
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
      <SubmitButton form={form} label={label} />
      <Button kind="outline" label={t('signIn.sendAgain')} onPress={sendAgain} />
      <Button kind="plain" label={t('signIn.changeEmail')} onPress={onBack} />
    </BarePage>
  );
}

/** Asks for an address, and then for the code that was mailed to it. */
export function MailedCode(props: CodeProps) {
  const [{ email, sent }, setStep] = useState({ email: props.email, sent: false });
  return sent ? (
    <CodeStep {...props} email={email} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <EmailStep
      email={email}
      onBack={props.onBack}
      onSent={sentTo => setStep({ email: sentTo, sent: true })}
    />
  );
}
