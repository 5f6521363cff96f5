import { useTranslation } from 'react-i18next';
import { BarePage } from '../../components/Screen/BarePage';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useDeletionByMail } from '../../hooks/session/useDeletionByMail';
import { LanguagePicker } from '../settings/LanguagePicker';
import { MailedCode } from './MailedCode';

const EFFECTS = [
  ['erased', 'trash'],
  ['household', 'people'],
  ['subscription', 'star'],
] as const;

/** The web build's page for deleting an account without the app. */
export function DeletionPage() {
  const { t } = useTranslation();
  const { step, busy, begin, enterCode, cancel, confirm } = useDeletionByMail();

  switch (step.name) {
    case 'intro':
      return (
        <BarePage title={t('deletion.pageTitle')} text={t('deletion.pageText')}>
          <RowsCard>
            {EFFECTS.map(([name, icon]) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`deletion.effects.${name}.title`)}
                detail={t(`deletion.effects.${name}.text`)}
              />
            ))}
          </RowsCard>
          <Button icon="mail-outline" label={t('signIn.withEmail')} onPress={begin} />
          <LanguagePicker />
        </BarePage>
      );
    case 'code':
      return <MailedCode email="" label={t('deletion.next')} onCode={enterCode} onBack={cancel} />;
    case 'confirm':
      return (
        <BarePage title={t('deletion.question')} text={step.session.user.email}>
          <Notice tone="warning" text={t('common.noWayBack')} />
          <Button
            kind="danger"
            label={t('settings.deleteAccount')}
            busy={busy}
            onPress={() => confirm(step.session)}
          />
          <Button kind="plain" label={t('common.cancel')} onPress={cancel} />
        </BarePage>
      );
    case 'done':
      return <BarePage title={t('signIn.causes.deleted')} text={t('deletion.doneText')} />;
  }
}
