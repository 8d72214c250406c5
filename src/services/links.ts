/** The publisher's web pages, which both stores require beside a subscription. */
export interface Links {
  readonly terms: string;
  readonly privacy: string;
}
