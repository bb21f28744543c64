import CardFormScreen from '../../screens/payments/CardFormScreen';
import CardsScreen from '../../screens/payments/CardsScreen';
import ConfirmPaymentScreen from '../../screens/payments/ConfirmPaymentScreen';
import PaymentScreen from '../../screens/payments/PaymentScreen';
import ReceiptsScreen from '../../screens/payments/ReceiptsScreen';

export default [
  { name: 'ConfirmPayment', component: ConfirmPaymentScreen },
  { name: 'Payment', component: PaymentScreen },
  { name: 'Receipts', component: ReceiptsScreen },
  { name: 'Cards', component: CardsScreen },
  { name: 'CardForm', component: CardFormScreen },
];
