export { CreateBillScreen as default } from '@/components/screens/bills/create/CreateBillScreen';
