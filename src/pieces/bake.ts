import {
  BlurStyle,
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPath,
  StrokeJoin,
} from '@shopify/react-native-skia';
import type { Cut } from '../jigsaw/cut';
import { grown, type Rect } from '../jigsaw/geometry';
import { outlinePath, outsidePath, pieceBounds } from '../jigsaw/outline';
import { CUT_LINE_WIDTH, GLOW_WIDTH, type Layer, LAYERS, layerUnit, unblurred } from './layers';
import { offscreen, type Own } from './offscreen';

/** A PNG and its place in the picture. Plain images cost a list nothing, where a canvas each would. */
export interface Sprite {
  readonly uri: string;
  readonly rect: Rect;
}

const SHADOWS = { tray: LAYERS.shadow, table: LAYERS.tableShadow, picture: LAYERS.raisedShadow };

export interface Recipe {
  readonly piece: number;
  /** On the `picture` is on top of placed pieces. */
  readonly lies: keyof typeof SHADOWS;
  /** Neighbours in the same group, on which the piece casts no shadow. */
  readonly joined: readonly number[];
  /** Points per picture pixel. */
  readonly scale: number;
}

export type Sketch = Pick<Recipe, 'piece' | 'scale'>;

/** Beyond this a sprite only magnifies the picture's own pixels, and takes long to encode. */
const MOST_PIXELS = 560;

function bake(bounds: Rect, density: number, draw: (canvas: SkCanvas, own: Own) => void): Sprite {
  const size = { width: Math.ceil(bounds.width * density), height: Math.ceil(bounds.height * density) };
  const png = offscreen(
    size,
    (canvas, own) => {
      canvas.clear(Skia.Color('transparent'));
      canvas.scale(density, density);
      canvas.translate(-bounds.x, -bounds.y);
      draw(canvas, own);
    },
    (image) => image.encodeToBase64(),
  );
  const rect = { ...bounds, width: size.width / density, height: size.height / density };
  return { uri: `data:image/png;base64,${png}`, rect };
}

function painterOn(canvas: SkCanvas, own: Own, unit: number) {
  return (path: SkPath, { colour, opacity, x, y, sigma }: Layer, strokeWidth = 0) => {
    const paint = own(Skia.Paint());
    paint.setColor(Skia.Color(colour));
    paint.setAlphaf(opacity);
    paint.setStyle(strokeWidth > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeWidth(strokeWidth * unit);
    if (sigma > 0) paint.setMaskFilter(own(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, sigma * unit, true)));
    canvas.save();
    canvas.translate(x * unit, y * unit);
    canvas.drawPath(path, paint);
    canvas.restore();
  };
}

const shadowed = (bounds: Rect, { x, y, sigma }: Layer, unit: number): Rect =>
  grown({ ...bounds, x: bounds.x + x * unit, y: bounds.y + y * unit }, 2.3 * sigma * unit);

export function bakePiece(picture: SkImage, cut: Cut, recipe: Recipe, pixelRatio: number): Sprite {
  const unit = layerUnit(cut.grid, recipe.scale);
  const shadow = SHADOWS[recipe.lies];
  const bounds = shadowed(pieceBounds(cut, recipe.piece), shadow, unit);
  const density = Math.min(recipe.scale * pixelRatio, MOST_PIXELS / Math.max(bounds.width, bounds.height));
  return bake(bounds, density, (canvas, own) => {
    const paint = painterOn(canvas, own, unit);
    const pathOf = (data: string) => own(Skia.Path.MakeFromSVGString(data));
    const data = outlinePath(cut, [recipe.piece]);
    const outline = pathOf(data);

    canvas.save();
    if (recipe.joined.length > 0) canvas.clipPath(pathOf(outlinePath(cut, recipe.joined)), ClipOp.Difference, true);
    paint(outline, shadow);
    if (recipe.lies === 'picture') paint(outline, LAYERS.glow, GLOW_WIDTH);
    paint(outline, LAYERS.boardEdge);
    canvas.restore();

    canvas.save();
    canvas.clipPath(outline, ClipOp.Intersect, true);
    canvas.drawImageOptions(picture, 0, 0, FilterMode.Linear, density < 0.45 ? MipmapMode.Nearest : MipmapMode.None);
    const surroundings = pathOf(outsidePath(data, bounds));
    for (const bevel of [LAYERS.light, LAYERS.shade])
      paint(surroundings, recipe.lies === 'tray' ? unblurred(bevel) : bevel);
    canvas.restore();
    paint(outline, LAYERS.cutLine, CUT_LINE_WIDTH);
  });
}

/** The piece with no bevel or shadow, at one pixel to a point. */
export function sketchPiece(picture: SkImage, cut: Cut, { piece, scale }: Sketch): Sprite {
  return bake(pieceBounds(cut, piece), scale, (canvas, own) => {
    canvas.clipPath(own(Skia.Path.MakeFromSVGString(outlinePath(cut, [piece]))), ClipOp.Intersect, true);
    canvas.drawImageOptions(picture, 0, 0, FilterMode.Linear, MipmapMode.None);
  });
}

/** The shadow under lifted pieces. It is so soft that a few pixels do. */
export function bakeLiftedShadow(cut: Cut, pieces: readonly number[], scale: number): Sprite {
  const unit = layerUnit(cut.grid, scale);
  const layer = LAYERS.liftedShadow;
  return bake(shadowed(pieceBounds(cut, ...pieces), layer, unit), 2.5 / (layer.sigma * unit), (canvas, own) =>
    painterOn(canvas, own, unit)(own(Skia.Path.MakeFromSVGString(outlinePath(cut, pieces))), layer),
  );
}
