export { CreditsScreen as default } from '@/components/screens/legal/LegalDocumentScreen';
