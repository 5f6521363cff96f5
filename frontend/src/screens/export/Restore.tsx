import { Notice } from '../../components/ui/Notice';
import type { useRestore } from '../../hooks/export/useRestore';
import { RestoreSheet } from './RestoreSheet';
import { WorkProgress } from './WorkProgress';

/** A restore's progress, refusal and preview. With none under way it draws nothing. */
export function Restore({ restore }: { restore: ReturnType<typeof useRestore> }) {
  const { progress, notice, opened, confirm, close } = restore;
  return (
    <>
      {progress ? <WorkProgress {...progress} /> : notice && <Notice {...notice} />}
      {opened && <RestoreSheet {...opened} onRestore={confirm} onClose={close} />}
    </>
  );
}
