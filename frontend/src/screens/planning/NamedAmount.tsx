import { Amount, type AmountProps } from '../../components/Amount/Amount';
import { Row } from '../../components/ui/Layout';
import { Detail } from '../../components/ui/Text';

/** "Harcanan ₺800,00": a small figure beside a bar. */
export const NamedAmount = ({ label, ...amount }: AmountProps & { label: string }) => (
  <Row accessible gap="xs">
    <Detail>{label}</Detail>
    <Amount look="label" {...amount} />
  </Row>
);
