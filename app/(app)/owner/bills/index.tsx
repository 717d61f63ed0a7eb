export { IssuedBillsScreen as default } from '@/components/screens/bills/issued/IssuedBillsScreen';
