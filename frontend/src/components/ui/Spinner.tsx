import { Spinner as KittenSpinner } from '@ui-kitten/components';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** Most reads are over before this, and a spinner that flashes is worse than none. */
const SHOW_AFTER_MS = 300;

export function Spinner() {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.room}>
      {shown && <KittenSpinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 96, alignItems: 'center', justifyContent: 'center' },
});
