import { createOrderRoute } from '@/features/orders/createOrderRoute';
import { DepositSheet } from '@/features/orders/DepositSheet';

export default createOrderRoute((props) => <DepositSheet {...props} direction="refund" />);
