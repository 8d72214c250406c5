import { useState } from 'react';
import { Sheet } from '../../ui/sheet';
import { ActionRow, Row } from '../../ui/setting-rows';

const RULES = {
  'One picture a day': 'Finish the jigsaw and its letter opens. If you miss a day, the story waits for you.',
  'Placing pieces':
    'Drag a piece from the tray, and it snaps in when it is close. Or tap a piece, then tap where it goes. Pieces can lie on the table, and neighbours join there.',
  'Finding pieces':
    'The six coloured bins sort the tray from light to dark, warm and cool. Edges and Inner narrow it further. Pull the tray up to see more.',
  'Looking closer': 'Pinch or double-tap to zoom, and drag the table to move about. Lid shows the whole picture.',
  'Pieces and cut':
    'Choose from 25 to 240 pieces and three cuts at any time. The board starts again; your story and streak stay.',
  Hints: 'You have three a day, free. Each places one piece.',
  'The streak':
    'Every day on which you place a piece of the daily jigsaw counts, so a large one can take several days. Replays do not count, and nothing you can buy changes it.',
  Postscripts: 'Tap a postscript to light what it points to. The pictures often know more than their painter does.',
};

export function HowToPlay() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionRow label="How to play" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="How to play" onClose={() => setOpen(false)}>
        {Object.entries(RULES).map(([label, detail]) => (
          <Row key={label} label={label} detail={detail} />
        ))}
      </Sheet>
    </>
  );
}
