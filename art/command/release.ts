import { existsSync, mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';

/** Moves drafts to `letters/` and counts them. It stops at the first without a picture, since a gap would not compile. */
export function releaseDrafts(folder: string): number {
  mkdirSync(path.join(folder, 'letters'), { recursive: true });
  for (let index = 1, released = 0; ; index++) {
    const file = (kind: string, extension = 'md') =>
      path.join(folder, kind, `${String(index).padStart(3, '0')}.${extension}`);
    const [draft, letter] = [file('drafts'), file('letters')];
    if (existsSync(letter) && existsSync(draft)) throw new Error(`Both ${draft} and ${letter} exist: keep one.`);
    if (existsSync(letter)) continue;
    if (!existsSync(draft) || !existsSync(file('pictures', 'webp'))) return released;
    renameSync(draft, letter);
    released++;
  }
}
