import { ramp } from '../medium/colour';

/** From the zenith to the horizon. */
export const SKIES = {
  day: ramp('#27579c #4c8cc0 #90c4d4 #dce8d4 #f8e4bc'),
  golden: ramp('#2a4a84 #3c80a0 #8cc4b8 #f0dca8 #f9b468 #ffd878'),
  dawn: ramp('#3c4c8c #8884b8 #dca4b4 #f8c49c #fff0c0'),
  dusk: ramp('#1c2454 #44407c #a05478 #e4784c #f8c060'),
  grey: ramp('#4c5c7c #7c90a4 #b4c4c4 #ece4c8'),
  night: ramp('#0c1034 #141c50 #1c3070 #24509c #4484b8'),
};

/** These and all the rest run from dark to light. */
export const CLOUDS = {
  day: ramp('#5c70a8 #9ca4cc #e0c8c8 #ffeed0 #fffdf0'),
  golden: ramp('#3c4480 #76609c #c87890 #f7a878 #ffd48e #fff2c8'),
  storm: ramp('#161c38 #2c3858 #505c7c #8c94a0 #e4d8b4'),
  night: ramp('#121a48 #1c3470 #3c64a4 #88b0d4 #e4ecdc'),
};

export const SEAS = {
  day: ramp('#12204c #1a4078 #1f6c90 #38a0a4 #98d4c0 #fff6dc'),
  golden: ramp('#142448 #1a4468 #28788c #80bcb4 #f0c898 #fff0b8'),
  storm: ramp('#101c30 #173c48 #2c6468 #64988c #b4d0bc #f8f4e0'),
  night: ramp('#0a1030 #142458 #20448c #4480b8 #a4d0dc #fff8d0'),
};

export const ROCKS = {
  granite: ramp('#14182e #343c5c #68688c #b09c98 #f4dcb4'),
  sandstone: ramp('#201830 #542c44 #8c4c48 #d48c5c #fcd898'),
  slate: ramp('#101828 #243848 #486470 #8ca4a0 #dce0c8'),
  flag: ramp('#302c4c #6c5c74 #b08c74 #e0b880 #fce8b8'),
};

export const GRASSES = {
  spring: ramp('#10283a #1c4c48 #3c7c50 #88ac4c #e0dc78'),
  autumn: ramp('#281c30 #5c3c34 #94683c #cca048 #f8dc88'),
  moor: ramp('#1c1c34 #40344c #6c5c48 #a08c50 #dcc080'),
};

export const METALS = {
  brass: ramp('#38201c #7c4420 #c88428 #f0c050 #fff8d0'),
  copper: ramp('#301820 #742c24 #c05830 #f0945c #ffe8c8'),
  tin: ramp('#1c2438 #48586c #8c9ca8 #c8d4d4 #fffdf0'),
  iron: ramp('#0e1020 #1c2038 #303850 #586480 #b4c0c8'),
};

export const SNOW = ramp('#28346c #5470ac #98b0d8 #dce4ec #fffcec');
export const FOAM = '#fff8e4';
export const CHINA = '#f8f0dc';
