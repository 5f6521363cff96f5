import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Tap } from '../../components/ui/Tap';
import { Text } from '../../components/ui/Text';
import { useClashes } from '../../hooks/sync/useClashes';
import { useNavigate } from '../../hooks/useNavigate';
import { space } from '../../styles/tokens';

/** Home's one line about clashes. With none it takes no room. */
export function ClashLine() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const total = useClashes().data?.length ?? 0;
  return (
    total > 0 && (
      <Tap label={null} onPress={() => navigate('Unsent')} style={styles.line}>
        <Row>
          <Icon name="git-compare" colour="accent" size={18} />
          <Text colour="accent" style={styles.words}>
            {t('clashes.line', { total })}
          </Text>
          <Icon name="chevron-forward" colour="muted" size={18} />
        </Row>
      </Tap>
    )
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.m, marginVertical: -space.s },
  words: { flex: 1 },
});
