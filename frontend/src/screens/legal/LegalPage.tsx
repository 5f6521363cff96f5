import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageScroll } from '../../components/Screen/PageScroll';
import { TopBand } from '../../components/Screen/TopBand';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Stack } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { type LegalDocument, useLegalText } from '../../hooks/legal/useLegalText';
import { useGoBack } from '../../hooks/useNavigate';

/** It needs no navigator, so that it can be read before signing in. */
export function LegalPage({ document, onBack }: { document: LegalDocument; onBack: () => void }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const sections = useLegalText(document);
  return (
    <Stack grow style={{ paddingBottom: bottom }}>
      <TopBand
        title={t(`legal.titles.${document}`)}
        leading={<IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      />
      <PageScroll tabIndex={0}>
        {sections.map(({ title, paragraphs }) => (
          <Section key={title} title={title}>
            <Card>
              {paragraphs.map(paragraph => (
                <Text key={paragraph} selectable>
                  {paragraph}
                </Text>
              ))}
            </Card>
          </Section>
        ))}
      </PageScroll>
    </Stack>
  );
}

export const PrivacyScreen = () => <LegalPage document="Privacy" onBack={useGoBack()} />;

export const TermsScreen = () => <LegalPage document="Terms" onBack={useGoBack()} />;
