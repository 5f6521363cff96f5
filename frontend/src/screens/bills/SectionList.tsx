import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageList } from '../../components/Screen/PageList';
import { CardSlice } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import { space } from '../../styles/tokens';

interface ListSection {
  title: string;
  text?: string;
  /** Each has a key. A section with no rows is left out. */
  rows: ReactElement[];
}

/** A page of titled cards under a header, of which only the rows in view are drawn. */
export function SectionList({
  sections,
  children,
}: {
  sections: ListSection[];
  children: ReactNode;
}) {
  const items = sections.flatMap(section =>
    section.rows.map((row, place) => ({ section, row, place }))
  );
  return (
    <PageList
      data={items}
      keyExtractor={({ section, row }) => `${section.title} ${row.key}`}
      ListHeaderComponent={<Stack gap="m">{children}</Stack>}
      renderItem={({ item: { section, row, place } }) => (
        <>
          {place === 0 && (
            <View style={styles.heading}>
              <Section title={section.title}>
                {section.text && <Detail>{section.text}</Detail>}
              </Section>
            </View>
          )}
          <CardSlice first={place === 0} last={place === section.rows.length - 1}>
            {row}
          </CardSlice>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.m, paddingBottom: space.s } });
