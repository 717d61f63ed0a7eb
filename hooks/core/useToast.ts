export { hideToast, showToast, useToastState } from '@/state/toast';
