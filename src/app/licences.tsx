export { LicencesScreen as default } from '../screens/settings/licences-screen';
