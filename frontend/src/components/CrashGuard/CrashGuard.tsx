import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { BarePage } from '../Screen/BarePage';
import { Button } from '../ui/Button';

/** Keeps a screen that throws from taking the app with it. */
export function CrashGuard({ onBack, children }: PropsWithChildren<{ onBack?: () => void }>) {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <BarePage title={t('common.crashTitle')} text={t('common.crashText')}>
          <Button label={t('common.retry')} onPress={resetErrorBoundary} />
          {onBack && <Button kind="plain" label={t('common.back')} onPress={onBack} />}
        </BarePage>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
