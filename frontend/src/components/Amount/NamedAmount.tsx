import { Amount, type AmountProps } from './Amount';
import { Row } from '../ui/Layout';
import { Detail } from '../ui/Text';

/** "Harcanan ₺800,00": a small figure beside a bar. */
export const NamedAmount = ({ label, ...amount }: AmountProps & { label: string }) => (
  <Row accessible gap="xs">
    <Detail>{label}</Detail>
    <Amount look="label" {...amount} />
  </Row>
);
