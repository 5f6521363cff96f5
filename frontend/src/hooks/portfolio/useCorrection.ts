import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { CorrectionNeeded, type HoldingWrites } from '../../services/portfolio/holdingService';
import { ask } from '../../stores/question';
import { useDates } from '../useDates';

type Work = (writes: HoldingWrites) => Promise<unknown>;

interface Choice {
  /** Picks the question's words. */
  about: 'add' | 'delete' | 'deleteSold';
  /** The way to go on that leaves the past alone. */
  instead: Work;
}

/** Makes a write, asking first if it would change the chart's past. Says whether anything was written. */
export function useCorrection() {
  const { t } = useTranslation();
  const dates = useDates();
  const { holdings } = useServices();

  return async (work: Work, choice?: Choice) => {
    try {
      await work(holdings);
      return true;
    } catch (error) {
      if (!(error instanceof CorrectionNeeded)) throw error;
      const about = choice?.about ?? 'edit';
      const correct = {
        label: t(`correction.${about}.correct`),
        danger: about.startsWith('delete'),
        value: () => work(holdings.correcting),
      };
      const keep = choice && {
        label: t(`correction.${choice.about}.keep`),
        value: () => choice.instead(holdings),
      };
      const chosen = await ask({
        title: t(`correction.${about}.title`),
        text: t(`correction.${about}.text`, { date: dates.long(error.from) }),
        answers: keep ? [keep, correct] : [correct],
      });
      await chosen?.();
      return chosen !== null;
    }
  };
}
