import {
  areaSchema,
  LINKED_AMOUNTS,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  NEW_LIRA_DAY,
  propertyKindSchema,
} from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { ChipField, SegmentField } from '../../components/Form/ChoiceFields';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import type { Option } from '../../components/ui/Segments';
import { Detail } from '../../components/ui/Text';
import { extentOf, useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import type { ShownProperty } from '../../hooks/portfolio/usePortfolio';
import { SHARE_EDITS, usePropertyForm } from '../../hooks/portfolio/usePropertyForm';
import { useToday } from '../../hooks/useDates';
import type { RouteProps } from '../../navigation/routes';
import { DecimalField } from './DecimalField';
import { LoadedProperty } from './LoadedProperty';
import { SharingField } from './SharingField';

function Form({ held }: { held?: ShownProperty }) {
  const { t } = useTranslation();
  const today = useToday();
  const words = useHoldingWords();
  const { form, typed, valueMinor, share, asksAboutShare, area, suggestAreaUnit, remove } =
    usePropertyForm(held);
  const { control } = form;
  const extent = extentOf(share);
  const shareValue = words.shareValue(valueMinor, share);

  return (
    <FormScreen title={t(held ? 'property.edit' : 'property.add')} form={form} onDelete={remove}>
      {!held && (
        <AmountField
          control={control}
          name="valueMinor"
          label={t(`property.${extent}.estimate`)}
          autoFocus
        />
      )}
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('property.namePlaceholder')}
        limit={MAX_TITLE_LENGTH}
      />
      <TextField
        control={control}
        name="share"
        label={t('property.share')}
        placeholder="1/1"
        hint={shareValue ?? t('property.shareHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      {asksAboutShare && (
        <ChipField
          control={control}
          name="shareIs"
          label={t('property.shareEdit.question')}
          options={SHARE_EDITS.map(value => ({ value, label: t(`property.shareEdit.${value}`) }))}
        />
      )}
      {asksAboutShare && typed.shareIs === 'change' && (
        <DateField
          control={control}
          name="date"
          label={t('property.shareEdit.date')}
          shortcuts={[0]}
          latest={today}
        />
      )}
      {typed.linkedAmounts && extent === 'part' && (
        <ChipField
          control={control}
          name="linkedAmounts"
          label={t('earnings.extent.label')}
          options={LINKED_AMOUNTS.map((value): Option<typeof value | undefined> => ({
            value,
            label: t(`earnings.extent.${value}`),
          }))}
        />
      )}
      <ChipField
        control={control}
        name="kind"
        label={t('holding.type')}
        options={propertyKindSchema.options.map(value => ({
          value,
          label: t(`property.kinds.${value}`),
        }))}
        onChanged={suggestAreaUnit}
      />
      {!held && (
        <DateField
          control={control}
          name="date"
          label={t('valuation.date')}
          shortcuts={[0]}
          latest={today}
        />
      )}
      <Section title={t('property.details')} aside={<Detail>{t('common.optional')}</Detail>}>
        <DecimalField
          control={control}
          name="area.size"
          label={t('property.area')}
          hint={words.area(area.value)}
          problem={area.problem}
        />
        <SegmentField
          control={control}
          name="area.unit"
          label={t('property.areaUnit')}
          options={areaSchema.shape.unit.options.map(value => ({
            value,
            label: t(`property.areaUnits.${value}`),
          }))}
        />
      </Section>
      <AmountField
        small
        control={control}
        name="purchaseMinor"
        label={t(`property.${extent}.purchasePrice`)}
      />
      <DateField
        control={control}
        name="purchaseDate"
        label={t('property.purchaseDate')}
        shortcuts={[null]}
        latest={today}
      />
      {typed.purchaseDate && typed.purchaseDate < NEW_LIRA_DAY && (
        <Notice text={t('inflation.oldLira')} />
      )}
      <TextField
        control={control}
        name="note"
        label={t('property.note')}
        limit={MAX_NOTE_LENGTH}
        multiline
      />
      <SharingField control={control} name="shared" />
    </FormScreen>
  );
}

export function PropertyFormScreen({ route }: RouteProps<'PropertyForm'>) {
  const id = route.params?.id;
  return id ? <LoadedProperty id={id}>{held => <Form held={held} />}</LoadedProperty> : <Form />;
}
