import type { Links } from '../../src/services/links';

export const STAND_IN_LINKS: Links = {
  terms: 'https://publisher.example/terms',
  privacy: 'https://publisher.example/privacy',
};
