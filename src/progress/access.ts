import type { Catalogue, Season } from '../catalogue/schema';
import { dailyOn, readAheadOn } from './daily';
import type { Rights } from './entitlement';
import type { History } from './history';
import { seasonStatus } from './seasons';

/** Whether a purchase opens every chapter of `season`. */
export const isEntitledTo = (season: Season, date: string, rights: Rights): boolean =>
  seasonStatus(season, date) === 'released' && (rights.premium || (rights.seasonOne && season.order === 1));

/** The boards that can be played before their chapters can be read. */
export const offeredOn = (catalogue: Catalogue, history: History, date: string, rights: Rights): (string | null)[] => [
  dailyOn(catalogue, history, date).chapterId,
  readAheadOn(catalogue, history, date, rights),
];
