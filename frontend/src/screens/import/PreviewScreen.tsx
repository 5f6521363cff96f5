import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { ProgressCard } from '../../components/ProgressCard/ProgressCard';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import type { FinishedImport, ImportDraft } from '../../hooks/import/useImport';
import { usePreview } from '../../hooks/import/usePreview';
import { LineList } from './LineList';
import { LineSheet } from './LineSheet';
import { PreviewSummary } from './PreviewSummary';

interface PreviewScreenProps {
  draft: ImportDraft;
  onClose: (finished?: FinishedImport) => void;
}

export function PreviewScreen({ draft, onClose }: PreviewScreenProps) {
  const { t } = useTranslation();
  const state = usePreview(draft, onClose);
  const [openIndex, setOpenIndex] = useState(-1);
  const { file, preview, saving, failure } = state;
  const open = preview.items[openIndex];

  return (
    <Screen
      ownScroll
      title={t('importing.title')}
      subtitle={file.name}
      leading={<IconButton icon="close" label={t('common.cancel')} onPress={state.cancel} />}
      actions={<PrivacyButton />}
      footer={
        <>
          {failure && <Notice tone="expense" text={failure} />}
          {saving?.done !== undefined && (
            <ProgressCard label={t('importing.saving')} done={saving.done} />
          )}
          <Button
            label={t('importing.save')}
            busy={saving !== undefined}
            disabled={!preview.changesBooks}
            onPress={state.save}
          />
        </>
      }
    >
      <LineList
        state={state}
        onOpen={setOpenIndex}
        summary={<PreviewSummary state={state} onOpen={setOpenIndex} />}
      />
      {open && <LineSheet item={open} state={state} onClose={() => setOpenIndex(-1)} />}
    </Screen>
  );
}
