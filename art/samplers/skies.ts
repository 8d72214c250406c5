import type { Brush } from '../medium/brush';
import { scene } from '../medium/scene';
import { oval, rect, type Shape } from '../medium/shapes';
import { cumulus, mackerel, mist, stormClouds, streak } from '../motifs/clouds';
import { calm, glitter, reflect, swell } from '../motifs/sea';
import { aurora, moon, rainbow, sky, stars, sun } from '../motifs/sky';
import { breaker, spray } from '../motifs/surf';
import { CLOUDS, SEAS, SKIES } from '../motifs/tones';
import { MORNING } from './lights';

function strip(b: Brush, top: number, horizon: number, draw: (air: Shape, water: Shape) => void) {
  b.at(0, top, 1, 0, () =>
    b.clip(rect(0, 0, 768, 320), () => draw(rect(-8, 0, 784, horizon), rect(-8, horizon, 784, 320 - horizon))),
  );
}

export default scene(MORNING, {
  evening: (b) =>
    strip(b, 0, 240, (air, water) => {
      sky(b, air, SKIES.golden, { sun: [130, 190] });
      sun(b, 130, 190, 24);
      mackerel(b, oval(190, 50, 280, 90), CLOUDS.golden);
      streak(b, 200, 206, 200, 6, '#e48468');
      cumulus(b, 570, 200, 380, 170, CLOUDS.golden);
      cumulus(b, 320, 170, 130, 36);
      calm(b, water, SEAS.golden);
      glitter(b, water, 130);
      mist(b, oval(600, 246, 240, 26));
    }),
  gale: (b) =>
    strip(b, 320, 160, (air, water) => {
      sky(b, air, SKIES.grey, { swirl: 2 });
      rainbow(b, 170, 200, 150);
      stormClouds(b, rect(0, 0, 768, 110));
      swell(b, water, SEAS.storm, { steep: 1.8, whitecaps: 0.5 });
      breaker(b, 260, 296, 120, SEAS.storm);
      spray(b, 640, 300, 190, { tones: SEAS.storm, lean: -0.15 });
    }),
  night: (b) =>
    strip(b, 640, 230, (air, water) => {
      sky(b, air, SKIES.night, { sun: [660, 90] });
      stars(b, air, { milkyWay: '380 0,480 110,520 230' });
      aurora(b, '-30 150,100 190,220 140,180 120,300 130,440 80', 140);
      moon(b, 660, 90, 32);
      moon(b, 560, 170, 14, { phase: 0.25 });
      calm(b, water, SEAS.night);
      reflect(b, water, 230);
    }),
});
