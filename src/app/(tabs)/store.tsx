export { StoreScreen as default } from '../../screens/store/store-screen';
