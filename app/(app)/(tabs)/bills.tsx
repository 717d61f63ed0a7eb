export { BillsScreen as default } from '@/components/screens/bills/history/BillsScreen';
