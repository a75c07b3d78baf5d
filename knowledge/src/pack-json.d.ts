import type { Pack } from './schema/pack';

declare const pack: Pack;
export default pack;
