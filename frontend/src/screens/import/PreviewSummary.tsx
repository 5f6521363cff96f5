import { scopeSchema } from '@evcek/core';
import type { Group, Item } from '@evcek/core/src/rules/import';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { Row, Stack } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { Segments } from '../../components/ui/Segments';
import { Detail } from '../../components/ui/Text';
import type { PreviewState } from '../../hooks/import/usePreview';
import { useMoney } from '../../hooks/useMoney';
import { useScope } from '../../hooks/useScope';
import { Columns } from './Columns';
import { DoubtQuestion } from './DoubtQuestion';
import { NewRemaining } from './NewRemaining';

const TONES = {
  new: 'income',
  matched: 'accent',
  known: 'accent',
  skipped: 'accent',
  unreadable: 'warning',
} as const;

interface PreviewSummaryProps {
  state: PreviewState;
  onOpen: (index: number) => void;
}

/** What stands above the lines: questions first, then the figures, then what needs a look. */
export function PreviewSummary({ state, onOpen }: PreviewSummaryProps) {
  const { t } = useTranslation();
  const { lira, count } = useMoney();
  const { inHousehold } = useScope();
  const { file, choices, preview, cards, choose, correct } = state;
  const { unreadable, skipped } = preview.groups;
  const [firstUnreadable] = unreadable;
  const payment = skipped.find(({ reason }) => reason === 'purchasesMissing');
  const review = (index: number) => ({
    label: t('importing.review'),
    onPress: () => onOpen(index),
  });

  return (
    <Stack gap="m">
      {state.isOfCard && cards.length > 0 && (
        <Chips<string | null | undefined>
          label={t('importing.whichCard')}
          options={[
            ...cards.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('importing.noCard') },
          ]}
          value={choices.cardId}
          onChange={cardId => choose({ cardId })}
        />
      )}
      {preview.cardScope === 'household' ? (
        <Notice icon="people" text={t('importing.sharedCard')} />
      ) : (
        inHousehold && (
          <Segments
            label={t('scope.label')}
            options={scopeSchema.options.map(value => ({ value, label: t(`scope.${value}`) }))}
            value={choices.scope}
            onChange={scope => choose({ scope })}
          />
        )
      )}
      {file.layouts.some(({ doubts }) => doubts.length > 0) && (
        <Notice tone="warning" icon="help-circle" text={t('importing.doubts.hint')} />
      )}
      {file.layouts.flatMap(layout =>
        layout.doubts.map(doubt => (
          <DoubtQuestion
            key={layout.key + doubt.about}
            doubt={doubt}
            layout={layout}
            onAnswer={format => correct(layout.key, format)}
          />
        ))
      )}
      {preview.changesBooks ? (
        <NewRemaining preview={preview} />
      ) : (
        <Notice tone="income" text={t('importing.nothingNew')} />
      )}
      <Card>
        <Row wrap gap="xs">
          {(Object.entries(preview.groups) as [Group, Item[]][]).map(
            ([group, { length }]) =>
              length > 0 && (
                <Pill
                  key={group}
                  tone={TONES[group]}
                  label={`${t(`importing.groups.${group}`)} ${count(length)}`}
                />
              )
          )}
        </Row>
        <Detail>{t('importing.tapHint')}</Detail>
      </Card>
      {firstUnreadable && (
        <Notice
          tone="warning"
          text={t('importing.unreadableRows', { count: unreadable.length })}
          action={review(firstUnreadable.index)}
        />
      )}
      {payment && (
        <Notice
          icon="card"
          text={t('importing.purchasesMissing', { amount: lira(payment.amountMinor) })}
          action={review(payment.index)}
        />
      )}
      {file.layouts.map(layout => (
        <Columns
          key={layout.key}
          layout={layout}
          onCorrect={format => correct(layout.key, format)}
        />
      ))}
    </Stack>
  );
}
