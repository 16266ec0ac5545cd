export { SetsScreen as default } from '@/components/sets/sets-screen';
