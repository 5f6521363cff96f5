import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstDownload } from '../../hooks/household/useSyncStatus';
import { EmptyState } from '../EmptyState/EmptyState';

/** Holds back figures until the account is on this device, since a zero would be a wrong answer. */
export function Downloaded({ quiet, children }: PropsWithChildren<{ quiet?: boolean }>) {
  const { t } = useTranslation();
  const { complete, entered } = useFirstDownload();
  if (complete || entered) return children;
  return !quiet && <EmptyState icon="cloud-download" text={t('sync.awaitingDownload')} />;
}
