import { ReaderScreen } from '../../screens/reader/reader-screen';
import { ChapterGate } from '../../ui/chapter-gate';

export default function ReaderRoute() {
  return <ChapterGate needs="canRead" screen={ReaderScreen} />;
}
