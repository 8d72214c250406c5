import { storeIn } from '../dev/stand-ins/storage';
import { createMemoryBacking } from './memory-backing';

export const memoryStore = () => storeIn(createMemoryBacking(), 'test');
