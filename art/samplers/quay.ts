import { times } from '../medium/maths';
import { scene } from '../medium/scene';
import { loft, oval, rect, SHEET } from '../medium/shapes';
import { flock, flyingBird, standingGull } from '../motifs/birds';
import { boat, oar } from '../motifs/boats';
import { basket, cask, crate, creel } from '../motifs/gear';
import { coil, net, netHeap, rope } from '../motifs/rope';
import { calm, ripples } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { fish, shell } from '../motifs/shore-life';
import { smoke } from '../motifs/smoke';
import { MORNING } from './lights';

export default scene(MORNING, {
  ground(b) {
    b.fill(SHEET, '#c8b890');
    b.fill(rect(0, 0, 768, 260), '#6c9cc4');
    calm(b, rect(0, 260, 768, 220));
  },
  birds(b) {
    smoke(b, '750 250,730 190,660 150,560 140', 70);
    flyingBird(b, 'gull', 110, 110, 200, { pose: 'up' });
    (['gannet', 'tern', 'fulmar', 'raven'] as const).forEach((kind, i) =>
      flyingBird(b, kind, 270 + i * 120, 60, 100, { pose: i % 2 ? 'glide' : 'soar' }),
    );
    (['goose', 'oystercatcher', 'thrush', 'gull'] as const).forEach((kind, i) =>
      flyingBird(b, kind, 70 + i * 110, 200, 100 - i * 18),
    );
    flock(b, oval(710, 60, 50, 40));
  },
  boats(b) {
    ripples(b, 160, 410, 170);
    boat(b, 160, 400, 280, { turn: 0.5, tilt: 0.4, aboard: (seat) => standingGull(b, ...seat(-0.08), 70) });
    boat(b, 440, 370, 160, { sail: '#b8482c', colour: '#27477c', tilt: 0.15 });
    boat(b, 650, 320, 150, { tilt: 1.4, colour: '#c4402c' });
    boat(b, 320, 290, -44, { sail: '#e08a3c' });
    boat(b, 640, 470, -220, { turn: 1, beached: true, colour: '#e8ac3c' });
    oar(b, [340, 420], [500, 460], 5);
  },
  sheep(b) {
    sheep(b, 100, 640, 170, { pose: 'looking' });
    sheep(b, 280, 630, 120, { pose: 'grazing', fleece: '#94684c' });
    sheep(b, 440, 630, -110, { pose: 'standing', horns: true });
    sheep(b, 550, 630, 70, { pose: 'lying' });
    sheep(b, 540, 550, 26);
  },
  gear(b) {
    net(b, loft('610 530,680 546,760 530', '620 660,690 680,750 650'), 12, 10, { corks: 5 });
    cask(b, 70, 820, 130, { label: 'OIL' });
    creel(b, 230, 800, 170);
    crate(b, 400, 810, 120, 80, { label: 'TEA' });
    basket(b, 570, 810, 120, {
      handle: true,
      contents: () => times(7, () => fish(b, b.jitter(14), b.jitter(7), 66, b.jitter(0.5))),
    });
    coil(b, 700, 780, 50);
    netHeap(b, '10 940,40 880,110 870,190 930,100 950');
    rope(b, '200 860,280 880,380 850', 11);
    fish(b, 300, 925, 170);
    (['limpet', 'scallop', 'mussel', 'winkle', 'starfish'] as const).forEach((kind, i) =>
      shell(b, kind, 440 + i * 70, 905, 30),
    );
  },
});
