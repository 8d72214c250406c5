import { useMemo } from 'react';
import { View } from 'react-native';
import { makeCut } from '../jigsaw/cut';
import { type CutId, FRAME, PICTURE, type PieceCount, piecesOf } from '../jigsaw/grid';
import { usePictures } from '../services/library';
import { useTheme } from '../ui/theme';
import { Assembly } from './assembly';
import { SOLVED_SEAM_OPACITY } from './layers';
import { Rim, RIM } from './rim';

const WASH = 0.34;

interface Props {
  readonly chapterId: string;
  readonly pieceCount: PieceCount;
  readonly cutId: CutId;
  readonly placed: readonly number[];
  readonly solved: boolean;
  /** With the rim. */
  readonly width: number;
}

/** The framed picture: the placed pieces over a wash of the rest. */
export function BoardPreview({ chapterId, pieceCount, cutId, placed, solved, width }: Props) {
  const { picture } = usePictures(chapterId);
  const { well } = useTheme();
  const cut = useMemo(() => makeCut(chapterId, pieceCount, cutId), [chapterId, pieceCount, cutId]);

  const scale = Math.max(1, width - 2 * RIM) / PICTURE.width;
  return (
    <View style={{ margin: RIM, width: PICTURE.width * scale, height: PICTURE.height * scale }}>
      <Assembly
        picture={picture}
        cut={cut}
        placed={solved ? piecesOf(cut.grid) : placed}
        bed={{ colour: well, opacity: 1 - WASH }}
        seamStyle={{ opacity: solved ? SOLVED_SEAM_OPACITY : 1 }}
        window={FRAME}
        scale={scale}
      />
      <Rim />
    </View>
  );
}
