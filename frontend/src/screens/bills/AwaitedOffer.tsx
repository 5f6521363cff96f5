import { Notice } from '../../components/ui/Notice';
import { useAwaitedOffer } from '../../hooks/bills/useAwaitedOffer';
import type { TransactionForm } from '../../hooks/ledger/useTransactionForm';

export function AwaitedOffer({ form }: { form: TransactionForm }) {
  const offer = useAwaitedOffer(form);
  return offer && <Notice tone="warning" {...offer} />;
}
