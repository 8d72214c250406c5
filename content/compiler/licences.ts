import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Licence } from '../../src/catalogue/schema';

const lockSchema = z.object({
  packages: z.record(z.string(), z.object({ dev: z.boolean().optional(), license: z.string().catch('Other') })),
});

const COPYRIGHT = /^\W*(copyright (\(c\)|©|\d{4}).*)$/gim;

/** The notices of every installed package that the app depends on, with each wording of the terms given once. */
export function gatherLicences(): Licence[] {
  const { packages } = lockSchema.parse(JSON.parse(readFileSync('package-lock.json', 'utf8')));
  const byWording = new Map<string, Licence>();
  for (const [folder, { dev, license }] of Object.entries(packages)) {
    if (dev || !existsSync(folder)) continue;
    const files = readdirSync(folder).filter((file) => /^licen[cs]e([._-]|$)/i.test(file));
    const texts = files.map((file) => readFileSync(join(folder, file), 'utf8'));
    for (const text of texts.length > 0 ? texts : ['']) {
      const holders = [...text.matchAll(COPYRIGHT)].map(([, line]) => line);
      const user = [folder.split('node_modules/').at(-1), ...holders].join(' · ');
      const terms = text.replace(COPYRIGHT, '').replace(/\s+/g, ' ').trim();
      const wording = terms.toLowerCase().replace(/\W|(the )?mit license( \(mit\))?/g, '') || license;
      const known = byWording.get(wording) ?? { name: license, users: [], terms };
      byWording.set(wording, { ...known, users: [...new Set([...known.users, user])] });
    }
  }
  return [...byWording.values()];
}
