import { router, useFocusEffect } from 'expo-router';

const goHome = () => router.dismissTo('/');

/** Leads to Today. The router's own redirect would stack a second set of tabs on the first. */
export function GoHome() {
  useFocusEffect(goHome);
  return null;
}
