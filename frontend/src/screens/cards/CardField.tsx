import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import { type CardForm, type PaidWith, useCardField } from '../../hooks/cards/useCardField';

interface CardFieldProps<Values extends PaidWith, Saved> {
  form: CardForm<Values, Saved>;
  /** For a new transaction, whose form starts from the last choice. */
  remember?: boolean;
}

/** Ödeme şekli. It shows once there is a card. */
export function CardField<Values extends PaidWith, Saved>({
  form,
  remember = false,
}: CardFieldProps<Values, Saved>) {
  const { t } = useTranslation();
  // The library's types cannot narrow a form to the two fields that are used here.
  const { offered, chosen, choose } = useCardField(form as unknown as CardForm, remember);
  if (offered.length === 0) return null;
  return (
    <Section title={t('cards.paidWith')}>
      <Row wrap role="radiogroup" aria-label={t('cards.paidWith')}>
        <Chip label={t('cards.cash')} selected={!chosen} onPress={() => choose()} />
        {offered.map(card => (
          <Chip
            key={card.id}
            icon="card"
            label={card.name}
            selected={card === chosen}
            onPress={() => choose(card)}
          />
        ))}
      </Row>
      {chosen?.scope === 'household' && <Detail>{t('cards.sharedOnly')}</Detail>}
    </Section>
  );
}
