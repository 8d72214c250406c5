import type { Catalogue, Library, Licence, Pictures } from '../catalogue/schema';
import { requiredContext } from './required-context';

const [LibraryContext, useLibrary] = requiredContext<Library>('LibraryContext');
export { LibraryContext };

export const useCatalogue = (): Catalogue => useLibrary().catalogue;

export const useLicences = (): readonly Licence[] => useLibrary().licences();

export function usePictures(chapterId: string): Pictures[string] {
  const images = useLibrary().pictures[chapterId];
  if (!images) throw new Error(`No picture is bundled for ${chapterId}.`);
  return images;
}
