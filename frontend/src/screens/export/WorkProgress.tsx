import { useTranslation } from 'react-i18next';
import { ProgressCard } from '../../components/ProgressCard/ProgressCard';
import type { Progress } from '../../hooks/export/useLongWork';

export function WorkProgress({ job, done }: Progress) {
  const { t } = useTranslation();
  return done !== undefined && <ProgressCard label={t(`dataExport.working.${job}`)} done={done} />;
}
