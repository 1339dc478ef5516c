export { RisingPanel as PhonePanel } from './RisingPanel';
