import type { Season } from './schema';

/** Claims a human review only for a season whose manifest records one. */
export const disclosureOf = ({ name, humanReview }: Season): string =>
  `The story and pictures of ${name} were made with generative AI${humanReview ? ', then reviewed and edited by a human' : ''}.`;

export const FICTION_STATEMENT = 'All characters, places and events are fictional.';
