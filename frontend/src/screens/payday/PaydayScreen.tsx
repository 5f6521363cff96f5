import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { PageList } from '../../components/Screen/PageList';
import { Screen } from '../../components/Screen/Screen';
import { CardSlice } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import { useUntilPayday } from '../../hooks/payday/usePayday';
import { useNavigate } from '../../hooks/useNavigate';
import type { PaydayItem } from '../../services/payday/paydayItems';
import { space } from '../../styles/tokens';
import { ExpectedRow } from '../bills/DueRows';
import { DueStatementRow } from '../cards/DueStatementRow';
import { COUNTED_LINES, PaydaySummary } from './PaydaySummary';

const SECTIONS = [...COUNTED_LINES, 'uncounted'] as const;

interface ItemRowProps {
  item: PaydayItem;
  first: boolean;
  last: boolean;
}

function ItemRow({ item, first, last }: ItemRowProps) {
  const { t } = useTranslation();
  return (
    <>
      {first && (
        <View style={styles.heading}>
          <Section title={t(`payday.lines.${item.line}`)}>
            {item.line === 'uncounted' && <Detail>{t('payday.uncountedText')}</Detail>}
          </Section>
        </View>
      )}
      <CardSlice first={first} last={last}>
        {item.expected ? (
          <ExpectedRow item={item.expected} />
        ) : (
          <DueStatementRow statement={item.statement} />
        )}
      </CardSlice>
    </>
  );
}

const bySection = (items: readonly PaydayItem[]) =>
  SECTIONS.flatMap(section =>
    items
      .filter(({ line }) => line === section)
      .map((item, index, all) => ({ item, first: index === 0, last: index === all.length - 1 }))
  );

export function PaydayScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const live = useUntilPayday();
  const typeAmount = { label: t('atHand.type'), onPress: () => navigate('AtHandForm') };
  return (
    <Screen ownScroll title={t('payday.title')} actions={<PrivacyButton />}>
      <PageList
        data={bySection(live.data?.items ?? [])}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item }) => <ItemRow {...item} />}
        ListHeaderComponent={
          <Stack gap="m">
            <Loaded live={live}>
              {outlook =>
                outlook ? (
                  <PaydaySummary outlook={outlook} />
                ) : (
                  <EmptyState icon="wallet" text={t('atHand.purpose')} action={typeAmount} />
                )
              }
            </Loaded>
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.m, paddingBottom: space.s } });
