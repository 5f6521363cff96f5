import { flowOf, type TransactionType } from '@evcek/core';
import type { Item, LineChoice } from '@evcek/core/src/rules/import';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../components/Sheet/Sheet';
import { RowsCard } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { Icon } from '../../components/ui/Icon';
import { IconGrid, IconTile } from '../../components/ui/IconGrid';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Segments } from '../../components/ui/Segments';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Detail } from '../../components/ui/Text';
import { useCategoryChoices } from '../../hooks/categories/useCategories';
import type { PreviewState } from '../../hooks/import/usePreview';
import { useTypeOptions } from '../../hooks/ledger/useFlowOptions';
import { LineForm } from './LineForm';
import { LineRow } from './LineRow';

interface LineSheetProps {
  item: Item;
  state: PreviewState;
  onClose: () => void;
}

type Action = 'match' | 'pay' | 'total' | 'add' | 'skip';

const UNDECIDED = { skip: undefined, separate: undefined, payment: undefined };

const typeOf = ({ type, line }: Item) => type ?? (line.outflow ? 'expense' : 'income');

/** The user has to give a date or a lira amount before the line can be added. */
const isIncomplete = ({ date, amountMinor, line, choice }: Item) =>
  !date || amountMinor === 0 || (line.currency !== undefined && !choice.amountMinor);

function actionsFor(item: Item): [Action, LineChoice][] {
  const { group, reason, match, payment, choice } = item;
  const offered: [Action, LineChoice, unknown][] = [
    ['match', {}, match ? group === 'matched' : (payment?.typed ?? (choice.separate && !reason))],
    ['pay', { payment: 'pay' }, payment && (!payment.card.isNew || reason === 'paysStatement')],
    ['total', { payment: 'total' }, payment?.totalMinor],
    ['add', { type: typeOf(item), separate: group === 'known' || match !== undefined }, true],
    ['skip', { skip: true, type: undefined }, true],
  ];
  return offered.flatMap(([action, changes, applies]) => (applies ? [[action, changes]] : []));
}

function actionOf({ group, reason }: Item): Action {
  if (group !== 'matched') return group === 'new' ? 'add' : 'skip';
  return reason === 'paysStatement' ? 'pay' : reason === 'statementTotal' ? 'total' : 'match';
}

function Actions({ item, state }: LineSheetProps) {
  const { t } = useTranslation();
  const chosen = actionOf(item);
  const totalHint = [
    t('importing.line.totalHint'),
    item.payment?.card.isNew ? t('importing.line.makesCard') : '',
  ];
  return (
    <View role="radiogroup" aria-label={t('importing.line.action')}>
      <RowsCard>
        {actionsFor(item).map(([action, changes]) => (
          <ListRow
            key={action}
            role="radio"
            aria-checked={action === chosen}
            title={t(`importing.line.${action}`)}
            detail={action === 'total' ? totalHint.join(' ').trim() : undefined}
            mark={<Icon name={action === chosen ? 'radio-button-on' : 'radio-button-off'} />}
            onPress={() =>
              action !== chosen && state.chooseLine(item, { ...UNDECIDED, ...changes })
            }
          />
        ))}
      </RowsCard>
    </View>
  );
}

function NewRowFields({ item, type, state, onClose }: LineSheetProps & { type: TransactionType }) {
  const { t } = useTranslation();
  const { all, chosen } = useCategoryChoices(flowOf(type), item.categoryId ?? null);
  const types = useTypeOptions();
  const { line } = item;
  return (
    <>
      <Segments
        {...types}
        value={type}
        onChange={value => state.chooseLine(item, { type: value })}
      />
      {line.source !== 'app' && (line.instalment?.number ?? 0) > 1 && (
        <RowsCard>
          <SwitchRow
            title={t('importing.line.purchaseDated')}
            detail={t('importing.line.purchaseDatedHint')}
            on={item.date !== line.date}
            onChange={purchaseDated => state.chooseLine(item, { purchaseDated })}
          />
        </RowsCard>
      )}
      <Section title={t('ledger.category')}>
        <Detail>{t('importing.line.likeHint')}</Detail>
        <IconGrid label={t('ledger.category')}>
          {all.map(({ id, name, icon }) => (
            <IconTile
              key={id}
              label={name}
              icon={icon}
              selected={id === chosen?.id}
              onPress={() => {
                onClose();
                state.chooseCategory(item, id);
              }}
            />
          ))}
        </IconGrid>
      </Section>
    </>
  );
}

/** What becomes of one line, and with which type and category. */
export function LineSheet(props: LineSheetProps) {
  const { t } = useTranslation();
  const { item, state, onClose } = props;
  const { line, payment, type } = item;
  return (
    <Sheet title={t('importing.rowNumber', { row: line.row })} onClose={onClose}>
      <RowsCard>
        <LineRow item={item} />
      </RowsCard>
      {payment && line.source !== 'card' && state.cards.length > 0 && (
        <Chips
          label={t('importing.line.whichCard')}
          options={[
            ...state.cards.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('importing.noCard') },
          ]}
          value={payment.card.isNew ? null : payment.card.card.id}
          onChange={cardId => state.chooseLine(item, { ...UNDECIDED, cardId })}
        />
      )}
      {isIncomplete(item) ? (
        <LineForm
          key={item.date}
          item={item}
          onAdd={values => state.chooseLine(item, { ...values, type: typeOf(item) })}
        />
      ) : (
        <Actions {...props} />
      )}
      {item.group === 'new' && type && <NewRowFields {...props} type={type} />}
    </Sheet>
  );
}
