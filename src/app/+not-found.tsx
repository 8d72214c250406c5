export { GoHome as default } from '../ui/go-home';
