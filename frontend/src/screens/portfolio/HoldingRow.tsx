import {
  currentShare,
  dayAt,
  daysBetween,
  isWeighed,
  latestValuation,
  leavingDay,
  needsValuation,
  positionValue,
  rateKey,
  ratesBehind,
  unitPrice,
  usesTypedPrice,
  type Valued,
} from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Detail } from '../../components/ui/Text';
import { useMemberName } from '../../hooks/household/useMemberName';
import { useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import {
  type ShownPosition,
  type ShownProperty,
  useRateStatus,
} from '../../hooks/portfolio/usePortfolio';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { ShownHolding } from '../../services/portfolio/portfolioQueries';
import type { Overview } from '../../services/portfolio/portfolioService';
import { Change } from './Change';
import { CLASS_ICONS, KIND_ICONS } from './icons';

type RowProps<Held extends ShownHolding> = Valued<Held> & {
  rates: Overview['rates'];
  /** Whose it is, or that the user shares it. */
  sharing?: string | false;
};

function PropertyRow({ holding, valueMinor, sharing }: RowProps<ShownProperty>) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const words = useHoldingWords();
  const { id, kind, scope } = holding;
  const left = leavingDay(holding);
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      title={holding.name}
      detail={joinDetails(
        t(`property.kinds.${kind}`),
        words.share(currentShare(holding)) || words.area(holding.area),
        sharing
      )}
      value={
        <>
          <Amount minor={valueMinor ?? undefined} colour={left ? 'muted' : 'text'} />
          {scope === 'personal' && needsValuation(holding, dates.today) ? (
            <Pill tone="warning" label={t('valuation.add')} />
          ) : (
            <Detail>{dates.relative(left ?? latestValuation(holding).date)}</Detail>
          )}
        </>
      }
      onPress={() => navigate('Property', { id })}
    />
  );
}

function NoPrice() {
  const { t } = useTranslation();
  return useRateStatus().refreshing ? (
    <Pill tone="accent" label={t('portfolio.pricing')} />
  ) : (
    <Pill tone="warning" label={t('portfolio.noPrice')} />
  );
}

/** When its figure was typed, or else how its price has moved and since when. */
function PriceNote({ holding, valueMinor, rates }: RowProps<ShownPosition>) {
  const { t } = useTranslation();
  const dates = useDates();
  if (holding.assetClass === 'deposit' || usesTypedPrice(holding, rates.latest)) {
    return holding.pricedOn ? <Detail>{dates.relative(holding.pricedOn)}</Detail> : null;
  }
  const [quote] = ratesBehind([holding], rates.latest);
  const earlier = quote && rates.previous[rateKey(quote)];
  const earlierMinor = positionValue(holding, rates.earlier);
  if (!earlier || earlierMinor === null || valueMinor === null) return null;
  const days = daysBetween(dayAt(Date.parse(earlier.fetchedAt)), dates.today);
  const since = days > 1 ? 'days' : days === 1 ? 'yesterday' : 'today';
  return (
    <>
      <Change from={earlierMinor} to={valueMinor} />
      <Detail look="tab">{t(`portfolio.since.${since}`, { days })}</Detail>
    </>
  );
}

function PositionRow({ holding, valueMinor, rates, sharing }: RowProps<ShownPosition>) {
  const navigate = useNavigate();
  const money = useMoney();
  const words = useHoldingWords();
  const { id, assetClass, symbol, scope } = holding;
  const price = unitPrice(holding, rates.latest);
  const quantity = `${money.quantity(holding.quantity)} ${words.unit(assetClass, symbol)}`;
  const isCounted = assetClass !== 'deposit' && assetClass !== 'other';
  const lines = [
    isCounted && (price ? `${quantity} × ${words.price(price)}` : quantity),
    joinDetails(words.positionGain(holding, rates.latest)?.label, sharing),
  ];
  return (
    <ListRow
      icon={
        assetClass === 'gold' && !isWeighed(assetClass, symbol) ? 'disc' : CLASS_ICONS[assetClass]
      }
      title={assetClass === 'stock' ? symbol : words.name(assetClass, symbol)}
      detail={lines.filter(Boolean).join('\n')}
      value={
        valueMinor === null ? (
          <NoPrice />
        ) : (
          <>
            <Amount minor={valueMinor} />
            <PriceNote holding={holding} valueMinor={valueMinor} rates={rates} />
          </>
        )
      }
      onPress={scope === 'personal' ? () => navigate('HoldingForm', { id }) : undefined}
    />
  );
}

export function HoldingRow({ holding, ...row }: RowProps<ShownHolding>) {
  const { t } = useTranslation();
  const nameOf = useMemberName();
  const sharing =
    holding.scope === 'household'
      ? nameOf(holding.createdBy)
      : holding.shared && t('portfolio.shared');
  return holding.assetClass === 'property' ? (
    <PropertyRow {...row} holding={holding} sharing={sharing} />
  ) : (
    <PositionRow {...row} holding={holding} sharing={sharing} />
  );
}
