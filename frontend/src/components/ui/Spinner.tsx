import { Spinner as KittenSpinner } from '@ui-kitten/components';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLasted } from '../../hooks/useHasLasted';

export function Spinner() {
  const { t } = useTranslation();
  const shown = useHasLasted();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.room}>
      {shown && <KittenSpinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 96, alignItems: 'center', justifyContent: 'center' },
});
