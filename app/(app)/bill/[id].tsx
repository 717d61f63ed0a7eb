export { BillDetailScreen as default } from '@/components/screens/bills/detail/BillDetailScreen';
