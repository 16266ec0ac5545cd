export { CardBrowserScreen as default } from '@/components/card-browser/card-browser-screen';
