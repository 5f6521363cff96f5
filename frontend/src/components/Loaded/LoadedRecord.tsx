import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Live } from '../../hooks/useLive';
import { EmptyState } from '../EmptyState/EmptyState';
import { Screen } from '../Screen/Screen';
import { Loaded } from './Loaded';

interface LoadedRecordProps<Data> {
  /** For the frame that stands in until there is a record. */
  title: string;
  /** `null` data means that no such record exists. */
  live: Live<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Gates a screen about one record. Once open it stays, so a delete elsewhere loses no typing. */
export function LoadedRecord<Data>({ title, live, children }: LoadedRecordProps<Data>) {
  const { t } = useTranslation();
  const [record, setRecord] = useState(live.data);
  if (live.data && live.data !== record) setRecord(live.data);
  if (record) return children(record);
  return (
    <Screen title={title}>
      <Loaded live={live}>
        {() => <EmptyState icon="search" text={t('problems.recordGone')} />}
      </Loaded>
    </Screen>
  );
}
