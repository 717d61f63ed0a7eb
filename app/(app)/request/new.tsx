export { NewRequirementScreen as default } from '@/components/screens/requirementForm/NewRequirementScreen';
