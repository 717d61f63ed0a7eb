export { OwnerLayout as default } from '@/components/navigation/OwnerLayout';
