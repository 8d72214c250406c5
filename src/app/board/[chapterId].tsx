import { BoardScreen } from '../../screens/board/board-screen';
import { ChapterGate } from '../../ui/chapter-gate';

export default function BoardRoute() {
  return <ChapterGate needs="canPlay" screen={BoardScreen} />;
}
