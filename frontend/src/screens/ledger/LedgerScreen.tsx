import { useTranslation } from 'react-i18next';
import { LedgerList, type LedgerListProps } from '../../components/LedgerList/LedgerList';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen, type ScreenProps } from '../../components/Screen/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { useSelection } from '../../hooks/ledger/useSelection';
import { SelectionBar } from './SelectionBar';

type LedgerScreenProps = Pick<ScreenProps, 'title' | 'subtitle' | 'actions'> &
  Omit<LedgerListProps, 'selection'>;

/** A screen that lists rows, of which several can be selected. */
export function LedgerScreen({ title, subtitle, actions, ...list }: LedgerScreenProps) {
  const { t } = useTranslation();
  const selection = useSelection(list.filter);
  const count = selection.rows.length;

  const frame: ScreenProps = selection.active
    ? {
        title: count > 0 ? t('selection.count', { count }) : t('selection.none'),
        leading: <IconButton icon="close" label={t('common.cancel')} onPress={selection.end} />,
        actions: (
          <>
            <IconButton
              icon="checkmark-done"
              label={t('selection.all')}
              onPress={selection.pickAll}
            />
            {count > 0 && (
              <IconButton
                icon="trash-outline"
                label={t('common.delete')}
                onPress={selection.remove}
              />
            )}
          </>
        ),
        footer: count > 0 && <SelectionBar selection={selection} />,
      }
    : {
        title,
        actions: (
          <>
            {actions}
            <IconButton
              icon="checkbox-outline"
              label={t('selection.start')}
              onPress={selection.start}
            />
            <PrivacyButton />
          </>
        ),
      };

  return (
    <Screen ownScroll subtitle={subtitle} {...frame}>
      <LedgerList {...list} selection={selection} />
    </Screen>
  );
}
