import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/ui/Layout';
import { Tap } from '../../components/ui/Tap';
import { Text } from '../../components/ui/Text';
import { LEGAL_DOCUMENTS, type LegalDocument } from '../../hooks/legal/useLegalText';

export function LegalLinks({ onOpen }: { onOpen: (document: LegalDocument) => void }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="l" style={styles.links}>
      {LEGAL_DOCUMENTS.map(document => (
        <Tap key={document} label={null} onPress={() => onOpen(document)}>
          <Text look="detail" colour="accent" style={styles.link}>
            {t(`legal.titles.${document}`)}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0 },
  link: { textDecorationLine: 'underline' },
});
