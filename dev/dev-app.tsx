import * as bundled from '../content/compiled/library';
import { Root } from '../src/root';
import { services } from './dev-services';
import { DevFrame } from './panel/dev-frame';
import { display } from './panel/display';
import { repeatedLibrary } from './stand-ins/repeated-library';

const { seasons } = display.getState();
const library = seasons === null ? bundled : repeatedLibrary(bundled, seasons);

export function DevApp() {
  return <Root services={services} library={library} frame={(screens) => <DevFrame>{screens}</DevFrame>} />;
}
