import sharp from 'sharp';
import { chapterFiles, contentFolder, LETTER } from '../../test/content-folder';
import { compileContent } from '../compiler/compile';
import { proofOf } from './proof';

test('the proof holds each picture, lit detail and letter, with text kept as text', async () => {
  const picture = await sharp({ create: { width: 1536, height: 1920, channels: 3, background: 'teal' } })
    .webp()
    .toBuffer();
  const letter = LETTER.replace('Boat Day', 'Oil <b> & Water');
  const { catalogue, files } = compileContent(
    contentFolder({ ...chapterFiles('001', { picture }), ...chapterFiles('002', { picture, letter }) }),
  );
  const proof = await proofOf(catalogue.seasons[0], files);
  expect(proof.match(/<img alt="" src="data:image\/webp/g)).toHaveLength(4);
  expect(proof).toContain('<h3>1. Boat Day</h3>');
  expect(proof).toContain('<h3>2. Oil &lt;b&gt; &amp; Water</h3>');
  expect(proof).toContain('<em>not one</em>');
  expect(proof).not.toContain('by a human');
});
