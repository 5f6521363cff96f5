import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarePage } from '../../components/Screen/BarePage';
import { addressBar } from '../../components/ui/addressBar';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Detail } from '../../components/ui/Text';
import { LEGAL_DOCUMENTS, type LegalDocument } from '../../hooks/legal/useLegalText';
import { useSession } from '../../hooks/session/useSession';
import { useBackButton } from '../../hooks/useBackButton';
import { STACK_PATHS } from '../../navigation/routes';
import type { SignOutCause } from '../../services/session/sessionService';
import { LegalLinks } from '../legal/LegalLinks';
import { LegalPage } from '../legal/LegalPage';
import { LanguagePicker } from '../settings/LanguagePicker';
import { MailedCode } from './MailedCode';

type Step = 'welcome' | 'code' | LegalDocument;

function Welcome({ cause, goTo }: { cause?: SignOutCause; goTo: (step: Step) => void }) {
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
      <Button icon="mail-outline" label={t('signIn.withEmail')} onPress={() => goTo('code')} />
      <Stack>
        <Detail align="center">{t('signIn.storage')}</Detail>
        <LegalLinks onOpen={goTo} />
        <LanguagePicker />
      </Stack>
    </BarePage>
  );
}

function LegalStep({ document, onBack }: { document: LegalDocument; onBack: () => void }) {
  useBackButton(onBack);
  return <LegalPage document={document} onBack={onBack} />;
}

/** The stores link to the legal pages by their addresses, which must open with no account. */
const firstStep = (): Step =>
  LEGAL_DOCUMENTS.find(document => STACK_PATHS[document] === addressBar.path()) ?? 'welcome';

export function SignInScreen({ cause, email = '' }: { cause?: SignOutCause; email?: string }) {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const [step, setStep] = useState(firstStep);

  function goBack() {
    if (step !== 'code') addressBar.clear();
    setStep('welcome');
  }

  if (step === 'welcome') return <Welcome cause={cause} goTo={setStep} />;
  if (step !== 'code') return <LegalStep document={step} onBack={goBack} />;
  return <MailedCode email={email} label={t('signIn.enter')} onCode={signIn} onBack={goBack} />;
}
