import { changeOver, type WorthPoint } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { DateChart, type DatedPoint } from '../../components/DateChart/DateChart';
import { Loaded } from '../../components/Loaded/Loaded';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { Segments } from '../../components/ui/Segments';
import { RANGES, useWorthHistory } from '../../hooks/portfolio/useWorthHistory';
import { useDates } from '../../hooks/useDates';
import { joinDetails } from '../../i18n/joinDetails';
import { colourOfChange } from './Change';

function Points({ points }: { points: WorthPoint[] }) {
  const { t } = useTranslation();
  const dates = useDates();
  const change = changeOver(points);
  const allEvents = points.flatMap(point => point.events);
  const drawn = points.map(({ unpriced, events, ...point }, index): DatedPoint => {
    // A long run with a price missing is dashed throughout, and ringed only where it begins and ends.
    const isRinged = unpriced > 0 && !(points[index - 1]?.unpriced && points[index + 1]?.unpriced);
    return {
      ...point,
      dashed: unpriced > 0 || events.length > 0,
      dot: events.length > 0 ? 'solid' : isRinged ? 'hollow' : undefined,
      note: joinDetails(
        ...events.map(({ type, name }) => `${t(`netWorth.events.${type}`)}: ${name}`),
        unpriced > 0 && t('netWorth.unpriced', { count: unpriced })
      ),
    };
  });

  return (
    <>
      <DateChart label={t('netWorth.chart')} points={drawn} />
      {points.length === 1 && <Notice text={t('netWorth.onePoint')} />}
      <RowsCard>
        {change && (
          <ListRow
            title={t('netWorth.change')}
            detail={change.parts ? undefined : t('netWorth.noParts')}
            value={<Amount signed look="figure" minor={change.differenceMinor} />}
          />
        )}
        {change?.parts && (
          <ListRow
            title={t('netWorth.valueChange')}
            detail={t('netWorth.valueChangeNote')}
            value={
              <Amount
                signed
                minor={change.parts.valueMinor}
                colour={colourOfChange(change.parts.valueMinor)}
              />
            }
          />
        )}
        {change?.parts && (
          <ListRow
            title={t('netWorth.added')}
            detail={t('netWorth.addedNote')}
            value={<Amount signed minor={change.parts.addedMinor} />}
          />
        )}
        {allEvents.reverse().map(({ type, name, date, stepMinor }, index) => (
          <ListRow
            key={index}
            title={name}
            detail={joinDetails(t(`netWorth.events.${type}`), dates.short(date))}
            value={<Amount signed minor={stepMinor} colour="muted" />}
          />
        ))}
      </RowsCard>
    </>
  );
}

export function WorthHistory({ hasProperty }: { hasProperty: boolean }) {
  const { t } = useTranslation();
  const [months, setMonths] = useState<number | null>(12);
  const [withProperty, setWithProperty] = useState(true);
  const live = useWorthHistory(months, withProperty);
  return (
    <Section title={t('netWorth.overTime')}>
      {hasProperty && (
        <Segments
          label={t('assetClasses.property')}
          options={[
            { value: true, label: t('netWorth.withProperty') },
            { value: false, label: t('netWorth.withoutProperty') },
          ]}
          value={withProperty}
          onChange={setWithProperty}
        />
      )}
      <Segments
        label={t('netWorth.range')}
        options={RANGES.map(range => ({
          value: range.months,
          label: t(`netWorth.ranges.${range.name}`),
        }))}
        value={months}
        onChange={setMonths}
      />
      <Loaded live={live}>{points => <Points points={points} />}</Loaded>
    </Section>
  );
}
